import { z } from 'zod';
import { rawResponseSchema } from '../../http/raw-response.js';
import { definePublicRoute, type Route } from '../../http/route.js';
import { LINKED_RESOURCES } from '../../mail/app-link.js';
import { renderAppLinkPage } from './app-link-page.js';

const PAGE_CONTENT = {
  subject: '장비로 알림 · Jangbiro notice',
  paragraphs: [
    '장비로 앱이 설치된 휴대폰에서 아래 버튼을 눌러 주세요.',
    'Tap the button on a phone that has Jangbiro.',
  ],
};

export const appLinkRoutes: Route[] = [
  definePublicRoute({
    operationId: 'getAppLinkPage',
    summary: 'The web page that a notice e-mail links to',
    method: 'get',
    path: '/app/{resource}/{id}',
    params: z.object({ resource: z.enum(LINKED_RESOURCES), id: z.uuid() }),
    response: rawResponseSchema,
    handler: ({ params }) => Promise.resolve(renderAppLinkPage(`${params.resource}/${params.id}`, PAGE_CONTENT)),
  }),
];
