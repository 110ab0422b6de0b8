import { describe, expect, test } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createScheduledDispatch, type DispatchFixture } from '../../dev/factories/dispatches.js';
import { createOperator } from '../../dev/factories/fleet.js';
import { createOpenOffer } from '../../dev/factories/requests.js';
import type { ApprovalStatus, WorkReportStatus } from '../../src/db/generated/schema.js';
import { addCalendarDays } from '../../src/domain/calendar.js';
import type { Task, TaskList } from '../../src/modules/tasks/schemas.js';
import { MAX_TASKS_PER_SOURCE } from '../../src/modules/tasks/task-source.js';
import { createDispatchHelpers } from '../dispatches/dispatch-helpers.js';
import { setUpTestServer, TODAY } from '../support/test-server.js';

const server = setUpTestServer();

async function getTaskList(account: Account): Promise<TaskList> {
  return (await server.requestAs(account).get('/tasks').expect(200)).body;
}

async function listTasks(account: Account, type: Task['type']) {
  return (await getTaskList(account)).items.filter((task) => task.type === type);
}

function updateRow(table: 'offers' | 'dispatches' | 'operators', id: string, values: object) {
  return server.context.db.updateTable(table).set(values).where('id', '=', id).execute();
}

test("an unrelated account sees none of a dispatch's tasks", async () => {
  await createScheduledDispatch(server.context, { request: { startDate: TODAY } });
  const account = await createAccount(server.context, { roles: ['requester', 'supplier', 'approver'] });

  expect(await getTaskList(account)).toEqual({ today: TODAY, items: [], reminders: [] });
});

describe('offers', () => {
  test('an open offer is a task of the supplier only', async () => {
    const { requester, supplier, offer } = await createOpenOffer(server.context);

    expect(await listTasks(supplier, 'answerOffer')).toMatchObject([{ offerId: offer.id, siteName: '동탄 물류센터' }]);
    expect((await getTaskList(requester)).items).toEqual([]);
  });

  test('at 12 hours the task passes to the requester, before the job has run', async () => {
    const { requester, supplier, request } = await createOpenOffer(server.context);

    server.setSeoulTime(TODAY, '21:01');

    expect(await listTasks(supplier, 'answerOffer')).toEqual([]);
    expect(await listTasks(requester, 'pickAnotherUnit')).toMatchObject([{ requestId: request.id, reason: 'lapsed' }]);
  });

  test('a declined offer asks the requester to pick again', async () => {
    const { requester, supplier, offer } = await createOpenOffer(server.context);

    await server.requestAs(supplier).post(`/offers/${offer.id}/decline`).send({});

    expect(await listTasks(requester, 'pickAnotherUnit')).toMatchObject([{ reason: 'declined' }]);
  });

  test("the requester's own withdrawal is not a task", async () => {
    const { requester, offer } = await createOpenOffer(server.context);

    await updateRow('offers', offer.id, { status: 'withdrawn', withdrawalReason: 'byRequester' });

    expect(await listTasks(requester, 'pickAnotherUnit')).toEqual([]);
  });

  test('a request whose start date has passed is not a task', async () => {
    const { requester, request } = await createOpenOffer(server.context);

    server.setSeoulTime(addCalendarDays(request.startDate, 1));

    expect(await listTasks(requester, 'pickAnotherUnit')).toEqual([]);
  });
});

describe('dispatches', () => {
  async function setContractApproval({ dispatch, requester }: DispatchFixture, approval: ApprovalStatus) {
    await server.context.db
      .updateTable('generatedDocs')
      .set({ approval, approvalCompanyId: requester.companyId, requestedBy: requester.id })
      .where('dispatchId', '=', dispatch.id)
      .where('docType', '=', 'rentalContract')
      .execute();
  }

  test("a pending document is a task of the company's approvers only", async () => {
    const fixture = await createScheduledDispatch(server.context);
    const approver = await createAccount(server.context, {
      roles: ['approver'],
      companyId: fixture.requester.companyId,
    });

    await setContractApproval(fixture, 'pending');

    expect(await listTasks(approver, 'approveDocument')).toMatchObject([{ docType: 'rentalContract' }]);
    expect(await listTasks(fixture.requester, 'approveDocument')).toEqual([]);
  });

  test('a rejected document goes back to whoever asked for approval', async () => {
    const fixture = await createScheduledDispatch(server.context);

    await setContractApproval(fixture, 'rejected');

    expect(await listTasks(fixture.requester, 'reviseDocument')).toMatchObject([{ docType: 'rentalContract' }]);
    expect(await listTasks(fixture.supplier, 'reviseDocument')).toEqual([]);
  });

  test('a proposed revision is a task of the other side', async () => {
    const fixture = await createScheduledDispatch(server.context);
    const { dispatch, requester, supplier } = fixture;

    await createDispatchHelpers(server).proposeRevision(fixture, { dailyRate: 700_000 }, requester);

    expect(await listTasks(supplier, 'answerRevision')).toMatchObject([{ dispatchId: dispatch.id }]);
    expect(await listTasks(requester, 'answerRevision')).toEqual([]);
  });

  test('a new contract starts the 15-day guarantee countdown', async () => {
    const { dispatch, supplier } = await createScheduledDispatch(server.context);

    expect(await listTasks(supplier, 'fileGuarantee')).toMatchObject([{ dispatchId: dispatch.id, daysLeft: 15 }]);
  });

  test('the guarantee tasks are limited like the other kinds', async () => {
    const { requester, supplier, site, equipment, operator, dispatch } = await createScheduledDispatch(server.context);
    for (let dayCount = 1; dayCount <= MAX_TASKS_PER_SOURCE; dayCount++) {
      const date = addCalendarDays(dispatch.endDate, dayCount);
      const request = { startDate: date, endDate: date };
      await createScheduledDispatch(server.context, { requester, supplier, site, equipment, operator, request });
    }

    expect(await listTasks(supplier, 'fileGuarantee')).toHaveLength(MAX_TASKS_PER_SOURCE);
  });

  test('a cancelled dispatch leaves no task', async () => {
    const { dispatch, supplier } = await createScheduledDispatch(server.context, { request: { startDate: TODAY } });

    await updateRow('dispatches', dispatch.id, { status: 'cancelled' });

    expect((await getTaskList(supplier)).items).toEqual([]);
  });
});

describe('work reports', () => {
  /** A hire from 21 to 25 May, on 23 May, with a report in `status` for its first day. */
  async function insertFirstDayReport(status: WorkReportStatus) {
    const fixture = await createScheduledDispatch(server.context);
    server.setSeoulTime('2027-05-23');
    await server.context.db
      .insertInto('workReports')
      .values({
        dispatchId: fixture.dispatch.id,
        requesterCompanyId: fixture.dispatch.requesterCompanyId,
        date: '2027-05-21',
        dayType: 'full',
        hours: 8,
        overtime: 0,
        description: '터파기',
        status,
        submittedBy: fixture.supplier.id,
        submittedAt: server.clock.getNow(),
      })
      .execute();
    return fixture;
  }

  test('no report is due before the hire starts', async () => {
    const { supplier } = await createScheduledDispatch(server.context);

    expect(await listTasks(supplier, 'writeReports')).toEqual([]);
  });

  test('the unreported days up to today are one task', async () => {
    const { supplier } = await insertFirstDayReport('confirmed');

    expect(await listTasks(supplier, 'writeReports')).toMatchObject([{ dates: ['2027-05-22', '2027-05-23'] }]);
  });

  test('a submitted report awaits the requester', async () => {
    const { requester } = await insertFirstDayReport('submitted');

    expect(await listTasks(requester, 'confirmReports')).toMatchObject([{ dates: ['2027-05-21'] }]);
  });

  test('a returned report awaits the supplier', async () => {
    const { requester, supplier } = await insertFirstDayReport('returned');

    expect(await listTasks(supplier, 'correctReports')).toMatchObject([{ dates: ['2027-05-21'] }]);
    expect(await listTasks(requester, 'confirmReports')).toEqual([]);
  });
});

describe('qualification documents', () => {
  async function createLicensedOperator(daysLeft: number) {
    const supplier = await createAccount(server.context, { roles: ['supplier'] });
    const documentsValidUntil = addCalendarDays(TODAY, daysLeft);
    return { supplier, operator: await createOperator(server.context, supplier, { documentsValidUntil }) };
  }

  test.each([
    [31, []],
    [30, [{ docType: 'license', subjectName: '박상철', daysLeft: 30 }]],
    [-1, [{ daysLeft: -1 }]],
  ])('renewal tasks with %i days left', async (daysLeft, expectedTasks) => {
    const { supplier } = await createLicensedOperator(daysLeft);

    expect(await listTasks(supplier, 'renewQualDoc')).toMatchObject(expectedTasks);
  });

  test('an unreadable upload asks for masking', async () => {
    const { supplier } = await createLicensedOperator(100);

    await server.context.db
      .updateTable('files')
      .set({ maskStatus: 'needsReview' })
      .where('ownerUserId', '=', supplier.id)
      .execute();

    expect(await listTasks(supplier, 'reviewQualDoc')).toHaveLength(3);
  });

  test('a deleted operator leaves no task or reminder', async () => {
    const { supplier, operator } = await createLicensedOperator(10);

    await updateRow('operators', operator.id, { deletedAt: server.clock.getNow() });

    expect(await getTaskList(supplier)).toMatchObject({ items: [], reminders: [] });
  });

  test('the remaining reminders are at 09:00 in Seoul: a week before, a day before and the day after', async () => {
    const { supplier } = await createLicensedOperator(10);

    const { reminders } = await getTaskList(supplier);

    expect(reminders.map(({ remindAt }) => remindAt)).toEqual([
      '2027-05-23T00:00:00.000Z',
      '2027-05-29T00:00:00.000Z',
      '2027-05-31T00:00:00.000Z',
    ]);
  });
});
