import type { Language } from '../db/generated/schema.js';
import type { MailContent } from './layout.js';

const LINK_LABELS: Record<Language, string> = { ko: '앱에서 열기', en: 'Open in the app' };

/** A button that opens the app at `screenPath`, such as `offers/<id>`. */
export function createAppLink(language: Language, screenPath: string): MailContent['link'] {
  return { label: LINK_LABELS[language], url: `jangbiro://${screenPath}` };
}
