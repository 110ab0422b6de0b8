export interface LocaleAdapter {
  /** The user's languages as ISO 639 codes (`ko`, `en`), most preferred first. */
  getLanguageCodes(): string[];
}
