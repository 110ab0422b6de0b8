import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAppLink } from '../../src/mail/app-link.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test("a notice's link is a web page whose button opens the app", async () => {
  const id = randomUUID();
  const link = createAppLink(server.context.config, 'en', { resource: 'offers', id });

  const response = await server.requestAnonymously().get(new URL(link!.url).pathname).expect(200);

  expect(response.text).toContain(`href="jangbiro://offers/${id}"`);
});
