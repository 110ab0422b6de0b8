import openApiDocument from '../../server/openapi.json';
import * as englishText from './englishText';
import { findErrorKey } from './errorText';

test('every error code of the server has a translation key', () => {
  const codesWithoutText = openApiDocument.components.schemas.ErrorCode.enum.filter((code) => !findErrorKey(code));

  expect(codesWithoutText).toEqual([]);
});

test('no error code has text in two namespaces', () => {
  const codes = Object.values(englishText).flatMap((namespace) => Object.keys(namespace.errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
