import Handlebars from 'handlebars';
import { z } from 'zod';

export const mailContentSchema = z.object({
  subject: z.string(),
  paragraphs: z.array(z.string()),
  /** A code for the recipient to type, shown in large print. */
  code: z.string().optional(),
  link: z.object({ label: z.string(), url: z.string() }).optional(),
});
export type MailContent = z.infer<typeof mailContentSchema>;

export const renderMailHtml = Handlebars.compile<MailContent>(`<!doctype html>
<html>
  <head><meta name="viewport" content="width=device-width, initial-scale=1"><title>{{subject}}</title></head>
  <body style="margin:0;padding:24px 16px;background:#F0F4F7;color:#1A1A2E;font:16px/1.6 sans-serif">
    <div style="max-width:480px;margin:auto;background:#FFFFFF;border-radius:16px;overflow:hidden">
      <div style="padding:16px 24px;background:#A0152D;color:#FFFFFF;font-weight:800">장비로 JANGBIRO</div>
      <div style="padding:24px">
        <h1 style="margin:0 0 16px;font-size:20px">{{subject}}</h1>
        {{#each paragraphs}}<p style="margin:0 0 12px">{{this}}</p>{{/each}}
        {{#if code}}
          <p style="padding:16px;background:#F2F3F7;border-radius:12px;font:700 24px monospace;text-align:center">{{code}}</p>
        {{/if}}
        {{#if link}}
          <a href="{{link.url}}" style="display:block;padding:16px;background:#A0152D;color:#FFFFFF;border-radius:14px;font-weight:700;text-align:center;text-decoration:none">{{link.label}}</a>
        {{/if}}
      </div>
    </div>
  </body>
</html>`);

export function renderMailText({ paragraphs, code, link }: MailContent): string {
  return [...paragraphs, code, link && `${link.label}: ${link.url}`].filter(Boolean).join('\n\n');
}
