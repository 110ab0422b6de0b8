import * as englishText from './englishText';

/** Returns the translation key for an error `code`, from whichever namespace lists it under `errors`. */
export function findErrorKey(code: string): string | undefined {
  const entry = Object.entries(englishText).find(([, namespace]) => Object.hasOwn(namespace.errors, code));
  return entry && `${entry[0]}.errors.${code}`;
}
