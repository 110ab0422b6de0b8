import { describe, expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createRequest } from '../../dev/factories/requests.js';
import { createSite } from '../../dev/factories/sites.js';
import { markDispatchCompleted } from '../fleet/support.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function createRequesterWithSite() {
  const requester = await createAccount(server.context, { roles: ['requester'] });
  return { requester, site: await createSite(server.context, requester) };
}

describe('DELETE /sites/{id}', () => {
  test('removes the site from the list', async () => {
    const { requester, site } = await createRequesterWithSite();

    await server.requestAs(requester).delete(`/sites/${site.id}`).expect(204);

    expect((await server.requestAs(requester).get('/sites')).body.items).toEqual([]);
  });

  test("cancels the site's open requests", async () => {
    const { requester, site } = await createRequesterWithSite();
    const request = await createRequest(server.context, site);

    await server.requestAs(requester).delete(`/sites/${site.id}`).expect(204);

    expect((await server.requestAs(requester).get(`/requests/${request.id}`)).body.status).toBe('cancelled');
  });

  test('refuses a site with a scheduled dispatch', async () => {
    const { requester, site } = await createScheduledDispatch(server.context, {});

    const response = await server.requestAs(requester).delete(`/sites/${site.id}`).expect(409);

    expect(response.body.code).toBe('siteHasActiveDispatches');
  });

  test('is not among the allowed actions of a site with a scheduled dispatch', async () => {
    const { requester, site } = await createScheduledDispatch(server.context, {});

    const response = await server.requestAs(requester).get(`/sites/${site.id}`);

    expect(response.body).toMatchObject({ activeDispatchCount: 1, allowedActions: ['edit'] });
  });

  test('keeps a completed dispatch readable', async () => {
    const { requester, site, dispatch } = await createScheduledDispatch(server.context, {});
    await markDispatchCompleted(server, dispatch.id);

    await server.requestAs(requester).delete(`/sites/${site.id}`).expect(204);

    await server.requestAs(requester).get(`/dispatches/${dispatch.id}`).expect(200);
  });

  test("does not find another company's site", async () => {
    const { site } = await createRequesterWithSite();
    const { requester: otherRequester } = await createRequesterWithSite();

    await server.requestAs(otherRequester).delete(`/sites/${site.id}`).expect(404);
  });
});
