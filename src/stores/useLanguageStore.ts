import { create } from 'zustand';
import { getAdapters } from '@/adapters/registry';
import { i18n, LANGUAGES, type Language } from '@/i18n/i18n';

const STORAGE_KEY = 'language';

export type LanguagePreference = Language | 'system';

export const useLanguageStore = create<{ preference: LanguagePreference }>(() => ({ preference: 'system' }));

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

async function applyPreference(preference: LanguagePreference): Promise<void> {
  const systemLanguage = getAdapters().locale.getLanguageCodes().find(isLanguage) ?? 'en';
  useLanguageStore.setState({ preference });
  await i18n.changeLanguage(preference === 'system' ? systemLanguage : preference);
}

export async function restoreLanguage(): Promise<void> {
  const storedPreference = await getAdapters().storage.getItem(STORAGE_KEY);
  await applyPreference(isLanguage(storedPreference) ? storedPreference : 'system');
}

export async function saveLanguagePreference(preference: LanguagePreference): Promise<void> {
  await applyPreference(preference);
  await getAdapters().storage.setItem(STORAGE_KEY, preference);
}
