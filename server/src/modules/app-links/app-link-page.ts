import type { RawResponse } from '../../http/raw-response.js';
import { renderMailHtml, type MailContent } from '../../mail/layout.js';

/** Hands `screenPath` to the app without looking it up, so that a link scanner neither consumes nor confirms it. */
export function renderAppLinkPage(screenPath: string, content: Omit<MailContent, 'link'>): RawResponse {
  const link = { label: '앱에서 열기 · Open in the app', url: `jangbiro://${screenPath}` };
  return { content: renderMailHtml({ ...content, link }), contentType: 'text/html' };
}
