import { describe, expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createScheduledDispatch, type DispatchFixture } from '../../dev/factories/dispatches.js';
import { createOperator } from '../../dev/factories/fleet.js';
import { getTermsOfReport, listAgreedTerms } from '../../src/modules/dispatches/agreed-terms.js';
import { setUpTestServer } from '../support/test-server.js';
import { createDispatchHelpers, stubPdfRendering } from './dispatch-helpers.js';

const server = setUpTestServer();
const { getDispatch, getVersions, postRevision, proposeRevision, applyRevision, insertReport, listBookings } =
  createDispatchHelpers(server);
stubPdfRendering(server);

const LATER_DATES = { startDate: '2027-05-27', endDate: '2027-05-29' };

async function getRateOnDate({ dispatch }: DispatchFixture, date: string) {
  const termsByDispatchId = await listAgreedTerms(server.context.db, [dispatch.id]);
  return getTermsOfReport(termsByDispatchId, { dispatchId: dispatch.id, date }).snapshot.hire.dailyRate;
}

async function getFieldErrors(fixture: DispatchFixture, changes: object) {
  return (await postRevision(fixture, fixture.supplier, changes)).body.errors;
}

function agreeAsSupplier({ supplier }: DispatchFixture, revision: { id: string }) {
  return server.requestAs(supplier).post(`/revisions/${revision.id}/agree`);
}

describe('reported work', () => {
  test('keeps its rate, also when it was reported after the proposal', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const revision = await proposeRevision(fixture, { dailyRate: 700_000 });
    await insertReport(fixture, '2027-05-22');
    await agreeAsSupplier(fixture, revision).expect(204);

    expect(await getRateOnDate(fixture, '2027-05-22')).toBe(750_000);
    expect(await getRateOnDate(fixture, '2027-05-23')).toBe(700_000);
  });

  test('cannot be excluded by a proposal', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await insertReport(fixture, '2027-05-24');

    expect(await getFieldErrors(fixture, { endDate: '2027-05-23' })).toEqual([
      { field: 'endDate', code: 'excludesReportedWork' },
    ]);
  });

  test('after the proposed end date prevents the agreement', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const revision = await proposeRevision(fixture, { endDate: '2027-05-23' });
    await insertReport(fixture, '2027-05-24');

    expect((await agreeAsSupplier(fixture, revision).expect(409)).body.code).toBe('revisionOutdated');
  });
});

describe('dates', () => {
  test.each([
    [{ startDate: '2027-05-19' }, 'startDate', 'dateInPast'],
    [{ startDate: '2027-05-26' }, 'endDate', 'endBeforeStart'],
    [{ endDate: '2031-01-01' }, 'endDate', 'hirePeriodTooLong'],
  ])('%j is refused at %s as %s', async (changes, field, code) => {
    const fixture = await createScheduledDispatch(server.context);

    expect(await getFieldErrors(fixture, changes)).toEqual([{ field, code }]);
  });

  test('the start date is locked once the dispatch is in progress', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await server.advanceClock(24);

    expect(await getFieldErrors(fixture, { startDate: '2027-05-22' })).toEqual([
      { field: 'startDate', code: 'startDateLocked' },
    ]);
  });

  test('moving the hire moves its bookings', async () => {
    const fixture = await createScheduledDispatch(server.context);
    await applyRevision(fixture, LATER_DATES);

    expect(await listBookings({ equipmentId: fixture.equipment.id })).toEqual([LATER_DATES]);
  });

  test("an extension into the unit's next dispatch is refused", async () => {
    const fixture = await createScheduledDispatch(server.context);
    const { supplier, equipment } = fixture;
    await createScheduledDispatch(server.context, { supplier, equipment, request: LATER_DATES });

    expect(await getFieldErrors(fixture, { endDate: '2027-05-27' })).toEqual([
      { field: 'endDate', code: 'equipmentBooked' },
    ]);
  });

  test('an operator who was booked after the proposal prevents the agreement', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const revision = await proposeRevision(fixture, { endDate: '2027-05-27' });
    const { supplier, operator } = fixture;
    await createScheduledDispatch(server.context, { supplier, operator, request: LATER_DATES });

    expect((await agreeAsSupplier(fixture, revision).expect(409)).body.code).toBe('operatorBooked');
    expect(await getDispatch(fixture)).toMatchObject({ endDate: '2027-05-25', latestProposal: { status: 'proposed' } });
  });
});

describe('an operator change', () => {
  async function createDispatchWithSpareOperator() {
    const fixture = await createScheduledDispatch(server.context);
    return { ...fixture, spareOperator: await createOperator(server.context, fixture.supplier, { name: '오세훈' }) };
  }

  test('books the new operator from the day after the last report', async () => {
    const fixture = await createDispatchWithSpareOperator();
    await insertReport(fixture, '2027-05-22');
    await applyRevision(fixture, { operatorId: fixture.spareOperator.id });

    expect(await listBookings({ operatorId: fixture.operator.id })).toEqual([
      { startDate: '2027-05-21', endDate: '2027-05-22' },
    ]);
    expect(await listBookings({ operatorId: fixture.spareOperator.id })).toEqual([
      { startDate: '2027-05-23', endDate: '2027-05-25' },
    ]);
  });

  test('reissues the documents that name the operator', async () => {
    const fixture = await createDispatchWithSpareOperator();
    await applyRevision(fixture, { operatorId: fixture.spareOperator.id });

    expect(await getVersions(fixture)).toEqual(['rentalContract 2', 'workPlan 2', 'realNameCard 2']);
  });

  test("pins the new operator's qualification documents", async () => {
    const fixture = await createDispatchWithSpareOperator();
    await applyRevision(fixture, { operatorId: fixture.spareOperator.id });

    const pinnedDocs = await server.context.db
      .selectFrom('pinnedQualDocs')
      .innerJoin('qualDocs', 'qualDocs.id', 'pinnedQualDocs.qualDocId')
      .select('qualDocs.docType')
      .where('qualDocs.subjectId', '=', fixture.spareOperator.id)
      .execute();
    expect(pinnedDocs).toHaveLength(3);
  });

  test("marks the replaced operator's qualification documents", async () => {
    const fixture = await createDispatchWithSpareOperator();
    server.setSeoulTime('2027-05-22');
    await applyRevision(fixture, { operatorId: fixture.spareOperator.id });

    const { body } = await server.requestAs(fixture.requester).get(`/dispatches/${fixture.dispatch.id}/files`);

    const idCards = body.qualDocs.filter(({ docType }: { docType: string }) => docType === 'idCard');
    expect(idCards.map(({ isFormerOperator }: { isFormerOperator: boolean }) => isFormerOperator).sort()).toEqual([
      false,
      true,
    ]);
  });

  test('offers only the other operators who are eligible', async () => {
    const { dispatch, supplier, spareOperator } = await createDispatchWithSpareOperator();
    await createOperator(server.context, supplier, { licenseKinds: ['forklift'] });

    const response = await server.requestAs(supplier).get(`/dispatches/${dispatch.id}/replacement-operators`);

    expect(response.body.items).toMatchObject([{ id: spareOperator.id }]);
  });

  test('is refused for an unverified operator', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const operator = await createOperator(server.context, fixture.supplier, { verification: 'pending' });

    expect(await getFieldErrors(fixture, { operatorId: operator.id })).toEqual([
      { field: 'operatorId', code: 'replacementNotEligible' },
    ]);
  });

  test("is refused for another supplier's operator", async () => {
    const fixture = await createScheduledDispatch(server.context);
    const operator = await createOperator(server.context, await createAccount(server.context, { roles: ['supplier'] }));

    expect(await getFieldErrors(fixture, { operatorId: operator.id })).toEqual([
      { field: 'operatorId', code: 'replacementNotEligible' },
    ]);
  });

  test('cannot be proposed by the requester', async () => {
    const fixture = await createDispatchWithSpareOperator();

    await postRevision(fixture, fixture.requester, { operatorId: fixture.spareOperator.id }).expect(403);
  });
});
