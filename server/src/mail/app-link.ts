import type { Config } from '../config.js';
import type { Language } from '../db/generated/schema.js';
import type { MailContent } from './layout.js';

export const LINKED_RESOURCES = ['offers', 'requests', 'dispatches', 'documents'] as const;

export interface AppLinkTarget {
  resource: (typeof LINKED_RESOURCES)[number];
  id: string;
}

const LINK_LABELS: Record<Language, string> = { ko: '앱에서 열기', en: 'Open in the app' };

/** The button leads to a web page that opens the app, because mail clients remove links with an app's own scheme. */
export function createAppLink(
  config: Config,
  language: Language,
  { resource, id }: AppLinkTarget,
): MailContent['link'] {
  return { label: LINK_LABELS[language], url: `${config.PUBLIC_URL}/app/${resource}/${id}` };
}
