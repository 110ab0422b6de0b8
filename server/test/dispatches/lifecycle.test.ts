import { describe, expect, test } from 'vitest';
import type { Account } from '../../dev/factories/accounts.js';
import { createScheduledDispatch, type DispatchFixture } from '../../dev/factories/dispatches.js';
import { setUpTestServer } from '../support/test-server.js';
import { createDispatchHelpers, stubPdfRendering } from './dispatch-helpers.js';

const server = setUpTestServer();
const { getDispatch, applyRevision, proposeRevision, createPendingContract, listBookings, listMail } =
  createDispatchHelpers(server);
stubPdfRendering(server);

function cancelDispatch({ dispatch }: DispatchFixture, account: Account, reason = '공정이 미뤄졌습니다') {
  return server.requestAs(account).post(`/dispatches/${dispatch.id}/cancel`).send({ reason });
}

function finishDispatch({ dispatch }: DispatchFixture, account: Account) {
  return server.requestAs(account).post(`/dispatches/${dispatch.id}/finish`);
}

async function getRequestStatus({ request, requester }: DispatchFixture) {
  return (await server.requestAs(requester).get(`/requests/${request.id}`)).body.status;
}

describe('the daily job', () => {
  test.each([
    [24, 'inProgress'],
    [5 * 24, 'inProgress'],
    [6 * 24, 'completed'],
  ])('after %i hours, a five-day dispatch from tomorrow is %s', async (hours, expectedStatus) => {
    const fixture = await createScheduledDispatch(server.context);
    await server.advanceClock(hours);

    expect((await getDispatch(fixture)).status).toBe(expectedStatus);
  });

  test('leaves a dispatch scheduled until its start date', async () => {
    const fixture = await createScheduledDispatch(server.context, { request: { startDate: '2027-05-22' } });
    await server.advanceClock(24);

    expect((await getDispatch(fixture)).status).toBe('scheduled');
  });

  test('lapses the pending revision of a dispatch that it completes', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await proposeRevision(fixture, { endDate: '2027-05-28' });
    await server.advanceClock(6 * 24);

    expect((await getDispatch(fixture)).latestProposal).toMatchObject({ status: 'lapsed', allowedActions: [] });
  });
});

describe('cancellation', () => {
  test('records who cancelled and why', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await cancelDispatch(fixture, fixture.supplier, '장비 고장').expect(204);

    expect(await getDispatch(fixture)).toMatchObject({
      status: 'cancelled',
      endedBy: 'supplier',
      endReason: '장비 고장',
    });
  });

  test('frees the unit and the operator', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await cancelDispatch(fixture, fixture.requester).expect(204);

    expect(await listBookings({ equipmentId: fixture.equipment.id })).toEqual([]);
    expect(await listBookings({ operatorId: fixture.operator.id })).toEqual([]);
  });

  test.each([
    ['supplier', 'open'],
    ['requester', 'cancelled'],
  ] as const)('by the %s leaves the request %s', async (side, expectedStatus) => {
    const fixture = await createScheduledDispatch(server.context);
    await cancelDispatch(fixture, fixture[side]).expect(204);

    expect(await getRequestStatus(fixture)).toBe(expectedStatus);
  });

  test('by the supplier reopens the request on the revised dates', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const revisedDates = { startDate: '2027-05-27', endDate: '2027-05-29' };
    await applyRevision(fixture, revisedDates);
    server.setSeoulTime('2027-05-24');
    await cancelDispatch(fixture, fixture.supplier).expect(204);

    const { body } = await server.requestAs(fixture.requester).get(`/requests/${fixture.request.id}`);
    expect(body).toMatchObject({ status: 'open', ...revisedDates });
  });

  test('mails the reason to the other side', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await cancelDispatch(fixture, fixture.requester, '공정 연기').expect(204);

    expect(await listMail(fixture.supplier)).toMatchObject([{ text: expect.stringContaining('공정 연기') }]);
  });

  test('takes its documents out of the Approvals inbox', async () => {
    const fixture = await createPendingContract();
    await cancelDispatch(fixture, fixture.requester).expect(204);

    expect((await server.requestAs(fixture.approver).get('/approvals')).body.items).toEqual([]);
  });

  test('needs a reason', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const response = await cancelDispatch(fixture, fixture.requester, ' ').expect(422);

    expect(response.body.errors).toMatchObject([{ field: 'reason' }]);
  });

  test('is refused on the start date, even before the daily job', async () => {
    const fixture = await createScheduledDispatch(server.context);
    server.setSeoulTime('2027-05-21', '00:01');

    expect((await cancelDispatch(fixture, fixture.requester).expect(409)).body.code).toBe('dispatchAlreadyStarted');
  });

  test('by both sides at once succeeds for one', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const responses = await Promise.all([
      cancelDispatch(fixture, fixture.requester),
      cancelDispatch(fixture, fixture.supplier),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});

describe('finishing early', () => {
  test('completes the dispatch as of today', async () => {
    const fixture = await createScheduledDispatch(server.context);
    server.setSeoulTime('2027-05-23');
    await finishDispatch(fixture, fixture.requester).expect(204);

    expect(await getDispatch(fixture)).toMatchObject({
      status: 'completed',
      endDate: '2027-05-23',
      endedBy: 'requester',
    });
  });

  test('frees only the remaining dates', async () => {
    const fixture = await createScheduledDispatch(server.context);
    server.setSeoulTime('2027-05-23');
    await finishDispatch(fixture, fixture.supplier).expect(204);

    expect(await listBookings({ equipmentId: fixture.equipment.id })).toEqual([
      { startDate: '2027-05-21', endDate: '2027-05-23' },
    ]);
  });

  test('never moves the end date later', async () => {
    const fixture = await createScheduledDispatch(server.context);
    server.setSeoulTime('2027-05-26', '00:05');
    await finishDispatch(fixture, fixture.supplier).expect(204);

    expect((await getDispatch(fixture)).endDate).toBe('2027-05-25');
  });

  test('is refused before the start date', async () => {
    const fixture = await createScheduledDispatch(server.context);

    expect((await finishDispatch(fixture, fixture.supplier).expect(409)).body.code).toBe('dispatchNotStarted');
  });
});
