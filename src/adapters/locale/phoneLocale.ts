import { getLocales } from 'react-native-localize';
import type { LocaleAdapter } from './types';

export const phoneLocale: LocaleAdapter = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
};
