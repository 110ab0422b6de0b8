import * as englishText from './englishText';
import * as koreanText from './koreanText';

/** Maps each dotted key to the sorted names of its `{{placeholders}}`. Korean has no `_one` keys, so they are omitted. */
function listPlaceholders(texts: object, keyPrefix = ''): [key: string, names: string[]][] {
  return Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${keyPrefix}${key}.`);
    if (key.endsWith('_one')) return [];
    return [[keyPrefix + key, [...new Set(value.match(/(?<=\{\{)\w+/g))].sort()]];
  });
}

test('each Korean text has the same placeholders as its English text', () => {
  expect(Object.fromEntries(listPlaceholders(koreanText))).toEqual(Object.fromEntries(listPlaceholders(englishText)));
});
