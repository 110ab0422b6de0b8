import { expect, test } from 'vitest';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { setUpTestServer } from '../support/test-server.js';
import { createDispatchHelpers } from './dispatch-helpers.js';

const server = setUpTestServer();
const { insertReport, postRevision, proposeRevision } = createDispatchHelpers(server);

test.each([{ transportFee: 200_000 }, { transportPayer: 'lessor' }])(
  'a revision to %j is refused once work is reported',
  async (changes) => {
    const fixture = await createScheduledDispatch(server.context);
    await insertReport(fixture, fixture.dispatch.startDate);

    const response = await postRevision(fixture, fixture.supplier, changes).expect(409);

    expect(response.body.code).toBe('transportLocked');
  },
);

test('a proposed transport fee cannot be agreed once work is reported', async () => {
  const fixture = await createScheduledDispatch(server.context);
  const revision = await proposeRevision(fixture, { transportFee: 200_000 });
  await insertReport(fixture, fixture.dispatch.startDate);

  const response = await server.requestAs(fixture.supplier).post(`/revisions/${revision.id}/agree`).expect(409);

  expect(response.body.code).toBe('transportLocked');
});
