import Handlebars from 'handlebars';
import type { RawResponse } from './raw-response.js';

type Tone = 'success' | 'warning' | 'neutral';

/** A page for a visitor without an account. It has no script and loads nothing, so helmet's default CSP fits. */
export interface PublicPage {
  icon: keyof typeof ICON_PATHS;
  tone: Tone;
  title: string;
  description: string;
  sections?: { title: string; rows: { label: string; value: string; tone?: Tone }[] }[];
  action?: { label: string; url: string };
  footnote?: string;
}

const ICON_PATHS = {
  check: 'M20 6 9 17l-5-5',
  alert: 'M12 5v9M12 19h.01',
  clock: 'M12 7v5l3 2M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0',
  document: 'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8l-5-5v5h5M9 13h6M9 17h6',
};

const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body { background: #F0F4F7; color: #1A1A2E; word-break: keep-all; overflow-wrap: anywhere;
    font: 500 16px/1.5 Pretendard, 'Apple SD Gothic Neo', 'Noto Sans KR', 'Malgun Gothic', sans-serif; }
  header { padding: 24px 16px 64px; background: linear-gradient(155deg, #A0152D, #80011A 52%, #4A0010);
    color: #FFF; font-size: 22px; font-weight: 800; text-align: center; }
  main { max-width: 480px; margin: -44px auto 0; padding: 0 16px 32px; }
  section { margin-bottom: 12px; padding: 20px; border-radius: 16px; background: #FFF; box-shadow: 0 2px 8px #1A1A2E0F; }
  .summary { padding-top: 28px; }
  .summary, footer { text-align: center; text-wrap: balance; }
  svg { width: 64px; height: 64px; padding: 16px; border-radius: 20px; }
  h1 { margin: 8px 0; font-size: 22px; line-height: 1.3; font-weight: 800; }
  h2 { font-size: 18px; }
  p, dt { color: #4B5565; }
  dl div { display: flex; gap: 16px; align-items: baseline; justify-content: space-between; padding: 12px 0; }
  dl div + div { border-top: 1px solid #E5E7EB; }
  dl div:last-child { padding-bottom: 0; }
  dt { flex: none; }
  dd { font-weight: 700; text-align: right; }
  dd[class] { padding: 2px 10px; border-radius: 8px; }
  .success { color: #0A6B47; background: #DFF5EA; }
  .warning { color: #B93C00; background: #FFEDE0; }
  .neutral { color: #4B5565; background: #EAEDF2; }
  a { display: block; margin-top: 20px; padding: 15px; border-radius: 14px; background: #A0152D; color: #FFF;
    font-size: 17px; font-weight: 700; text-decoration: none; }
  a:active { background: #80011A; }
  footer { padding: 4px 12px; color: #626B7B; font-size: 14px; }
`;

const renderHtml = Handlebars.compile<PublicPage & { iconPath: string }>(`<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <meta name="theme-color" content="#A0152D">
    <link rel="icon" href="data:,">
    <title>{{title}} · 장비로</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>장비로</header>
    <main>
      <section class="summary">
        <svg class="{{tone}}" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2.25"
          stroke-linecap="round" stroke-linejoin="round" aria-hidden="true"><path d="{{iconPath}}"/></svg>
        <h1>{{title}}</h1>
        <p>{{description}}</p>
        {{#if action}}<a href="{{action.url}}" rel="nofollow">{{action.label}}</a>{{/if}}
      </section>
      {{#each sections}}
        <section>
          <h2>{{title}}</h2>
          <dl>
            {{#each rows}}<div><dt>{{label}}</dt><dd{{#if tone}} class="{{tone}}"{{/if}}>{{value}}</dd></div>{{/each}}
          </dl>
        </section>
      {{/each}}
      {{#if footnote}}<footer>{{footnote}}</footer>{{/if}}
    </main>
  </body>
</html>`);

export function renderPublicPage(page: PublicPage, status = 200): RawResponse {
  return { content: renderHtml({ ...page, iconPath: ICON_PATHS[page.icon] }), contentType: 'text/html', status };
}
