import { describe, expect, test } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { setUpTestServer } from '../support/test-server.js';
import { createDispatchHelpers, stubPdfRendering } from './dispatch-helpers.js';

const server = setUpTestServer();
const { getDispatch, getVersions, findDocument, postRevision, proposeRevision, applyRevision, listMail } =
  createDispatchHelpers(server);
stubPdfRendering(server);

function answerRevision(account: Account, revision: { id: string }, action: string, body = {}) {
  return server.requestAs(account).post(`/revisions/${revision.id}/${action}`).send(body);
}

describe('a proposal', () => {
  test('shows the terms before and after without changing the dispatch', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await proposeRevision(fixture, { endDate: '2027-05-28', dailyRate: '800,000' });

    expect(await getDispatch(fixture, fixture.supplier)).toMatchObject({
      endDate: '2027-05-25',
      terms: { hire: { dailyRate: 750_000 } },
      latestProposal: {
        changedFields: ['endDate', 'dailyRate', 'overtimeRate'],
        terms: { hire: { endDate: '2027-05-28', dailyRate: 800_000 } },
        allowedActions: ['agree', 'decline'],
      },
    });
  });

  test("drafts the next contract version at once, awaiting the other side's signature", async () => {
    const fixture = await createScheduledDispatch(server.context);
    await proposeRevision(fixture, { dailyRate: 800_000 });

    expect(await findDocument(fixture, 'rentalContract')).toMatchObject({
      version: 2,
      approval: 'draft',
      awaitedSide: 'supplier',
    });
  });

  test('is mailed to the other side', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await proposeRevision(fixture, { dailyRate: 800_000 });

    expect(await listMail(fixture.supplier)).toMatchObject([{ subject: '계약 변경 제안이 도착했습니다' }]);
  });

  test('is refused while another is pending', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const responses = await Promise.all([
      postRevision(fixture, fixture.requester, { dailyRate: 700_000 }),
      postRevision(fixture, fixture.supplier, { dailyRate: 800_000 }),
    ]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['revisionPending', undefined]);
  });

  test('is refused when it changes nothing', async () => {
    const fixture = await createScheduledDispatch(server.context);

    expect((await postRevision(fixture, fixture.requester, { dailyRate: 750_000 })).body.code).toBe('noChanges');
  });

  test('is refused after completion', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await server.advanceClock(6 * 24);

    await postRevision(fixture, fixture.requester, { endDate: '2027-05-30' }).expect(409);
  });

  test('takes up a correction to the site', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await server.context.db
      .updateTable('sites')
      .set({ address: '새 주소' })
      .where('id', '=', fixture.site.id)
      .execute();

    expect(await proposeRevision(fixture, {})).toMatchObject({
      changedFields: ['site'],
      terms: { site: { address: '새 주소' } },
    });
  });

  test.each([
    ['a default overtime rate follows', null, 100_000],
    ['a negotiated overtime rate ignores', 120_000, 120_000],
  ])('%s the new daily rate', async (_rule, overtimeRate, expectedRate) => {
    const fixture = await createScheduledDispatch(server.context, { request: { overtimeRate } });
    const revision = await proposeRevision(fixture, { dailyRate: 800_000 });

    expect(revision.terms.hire.overtimeRate).toBe(expectedRate);
  });

  test('cannot be agreed by the side that made it', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const revision = await proposeRevision(fixture, { dailyRate: 700_000 });

    await answerRevision(fixture.requester, revision, 'agree').expect(403);
  });

  test('can be agreed by its proposer when one account has both sides', async () => {
    const account = await createAccount(server.context, { roles: ['requester', 'supplier'] });
    const fixture = await createScheduledDispatch(server.context, { requester: account, supplier: account });
    const revision = await proposeRevision(fixture, { dailyRate: 700_000 });

    await answerRevision(account, revision, 'agree').expect(204);
  });
});

describe('an agreement', () => {
  test('changes the dispatch', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await applyRevision(fixture, { endDate: '2027-05-28' });

    expect(await getDispatch(fixture)).toMatchObject({ endDate: '2027-05-28', revision: 2, latestProposal: null });
  });

  test('on the rate reissues only the contract', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await applyRevision(fixture, { dailyRate: 800_000 });

    expect(await getVersions(fixture)).toEqual(['rentalContract 2', 'workPlan 1', 'realNameCard 1']);
  });

  test('on the dates reissues every document', async () => {
    const fixture = await createScheduledDispatch(server.context, { request: { signalman: true } });
    await applyRevision(fixture, { endDate: '2027-05-28' });

    expect(await getVersions(fixture)).toEqual(['rentalContract 2', 'workPlan 2', 'realNameCard 2', 'signalmanForm 2']);
  });

  test('to add a signalman issues the signalman form', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await applyRevision(fixture, { signalman: true });

    expect(await getVersions(fixture)).toContain('signalmanForm 1');
  });

  test('to drop the signalman retires the signalman form', async () => {
    const fixture = await createScheduledDispatch(server.context, { request: { signalman: true } });
    await applyRevision(fixture, { signalman: false });

    expect(await getVersions(fixture)).toEqual(['rentalContract 2', 'workPlan 1', 'realNameCard 1']);
  });

  test('keeps the earlier version in the history', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await applyRevision(fixture, { dailyRate: 800_000 });

    expect((await findDocument(fixture, 'rentalContract')).versions).toMatchObject([
      { version: 2, standing: 'current' },
      { version: 1, standing: 'superseded' },
    ]);
  });
});

describe('without an agreement', () => {
  test('declining keeps the terms and the contract', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const revision = await proposeRevision(fixture, { dailyRate: 700_000 });
    await answerRevision(fixture.supplier, revision, 'decline', { reason: '단가 유지' }).expect(204);

    expect(await getDispatch(fixture)).toMatchObject({
      terms: { hire: { dailyRate: 750_000 } },
      latestProposal: { status: 'declined', declineReason: '단가 유지' },
    });
    expect(await getVersions(fixture)).toEqual(['rentalContract 1', 'workPlan 1', 'realNameCard 1']);
  });

  test('a withdrawn revision cannot be agreed', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const revision = await proposeRevision(fixture, { dailyRate: 700_000 });
    await answerRevision(fixture.requester, revision, 'withdraw').expect(204);

    await answerRevision(fixture.supplier, revision, 'agree').expect(409);
  });

  test('the next proposal does not reuse the version number', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await answerRevision(fixture.requester, await proposeRevision(fixture, { dailyRate: 700_000 }), 'withdraw');
    await proposeRevision(fixture, { dailyRate: 720_000 });

    expect((await findDocument(fixture, 'rentalContract')).version).toBe(3);
  });
});
