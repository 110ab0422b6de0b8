import { expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createEquipment } from '../../dev/factories/fleet.js';
import { setUpTestServer } from '../support/test-server.js';
import { createDispatchHelpers, WORK_DETAILS } from './dispatch-helpers.js';

const server = setUpTestServer();
const { getDispatch, putWorkDetails } = createDispatchHelpers(server);

test('a new dispatch has its contract, work plan and real-name card as version 1 drafts', async () => {
  const dispatch = await getDispatch(await createScheduledDispatch(server.context));

  expect(dispatch.documents).toMatchObject([
    { docType: 'rentalContract', version: 1, approval: 'draft', id: dispatch.contractDocId },
    { docType: 'workPlan', version: 1, approval: 'draft' },
    { docType: 'realNameCard', version: 1, approval: 'draft' },
  ]);
});

test('later edits to the site do not change the signed terms', async () => {
  const fixture = await createScheduledDispatch(server.context);
  await server.context.db.updateTable('sites').set({ name: '새 이름' }).where('id', '=', fixture.site.id).execute();

  expect((await getDispatch(fixture)).terms.site.name).toBe('동탄 물류센터');
});

test("an approver of the requester's company sees the dispatch but cannot act on it", async () => {
  const fixture = await createScheduledDispatch(server.context);
  const approver = await createAccount(server.context, { roles: ['approver'], companyId: fixture.requester.companyId });

  expect(await getDispatch(fixture, approver)).toMatchObject({ sides: ['requester'], allowedActions: [] });
});

test('an unrelated account finds neither the dispatch nor its documents', async () => {
  const fixture = await createScheduledDispatch(server.context);
  const unrelatedClient = server.requestAs(await createAccount(server.context, { roles: ['requester', 'supplier'] }));

  await unrelatedClient.get(`/dispatches/${fixture.dispatch.id}`).expect(404);
  await unrelatedClient.get(`/documents/${(await getDispatch(fixture)).contractDocId}`).expect(404);
  expect((await unrelatedClient.get('/dispatches')).body.items).toEqual([]);
});

test('an account that hires its own unit has both sides', async () => {
  const account = await createAccount(server.context, { roles: ['requester', 'supplier'] });
  const fixture = await createScheduledDispatch(server.context, { requester: account, supplier: account });

  expect((await getDispatch(fixture)).sides).toEqual(['requester', 'supplier']);
});

test('each side is offered its own actions before the start date', async () => {
  const fixture = await createScheduledDispatch(server.context);
  const sharedActions = ['cancel', 'revise', 'changeStartDate'];

  expect((await getDispatch(fixture)).allowedActions).toEqual([...sharedActions, 'editWorkDetails']);
  expect((await getDispatch(fixture, fixture.supplier)).allowedActions).toEqual([...sharedActions, 'changeOperator']);
});

test('the list pages from the newest dispatch to the oldest', async () => {
  const { requester, dispatch: olderDispatch } = await createScheduledDispatch(server.context);
  server.setSeoulTime('2027-05-20', '10:00');
  const { dispatch: newerDispatch } = await createScheduledDispatch(server.context, { requester });

  const firstPage = (await server.requestAs(requester).get('/dispatches?limit=1')).body;
  const secondPage = (await server.requestAs(requester).get(`/dispatches?limit=1&cursor=${firstPage.nextCursor}`)).body;

  expect(firstPage.items).toMatchObject([{ id: newerDispatch.id, siteName: '동탄 물류센터', capacity: '14 t' }]);
  expect(secondPage).toMatchObject({ items: [{ id: olderDispatch.id }], nextCursor: null });
});

test('the list filters by status', async () => {
  const { supplier } = await createScheduledDispatch(server.context);

  expect((await server.requestAs(supplier).get('/dispatches?status=scheduled')).body.items).toHaveLength(1);
  expect((await server.requestAs(supplier).get('/dispatches?status=completed')).body.items).toHaveLength(0);
});

test('the detail names the documents that expire before the last day', async () => {
  const supplier = await createAccount(server.context, { roles: ['supplier'] });
  const equipment = await createEquipment(server.context, supplier, { documentsValidUntil: '2027-05-23' });
  const fixture = await createScheduledDispatch(server.context, { supplier, equipment });
  server.setSeoulTime('2027-05-24');

  expect((await getDispatch(fixture)).expiringQualDocs).toEqual([
    { docType: 'inspection', expiresOn: '2027-05-23', isExpired: true },
    { docType: 'insurance', expiresOn: '2027-05-23', isExpired: true },
  ]);
});

test("a dispatch starts with the work details of the site's last dispatch", async () => {
  const first = await createScheduledDispatch(server.context);
  await putWorkDetails(first, WORK_DETAILS).expect(200);

  const second = await createScheduledDispatch(server.context, { requester: first.requester, site: first.site });

  expect((await getDispatch(second)).workDetails).toMatchObject(WORK_DETAILS);
});

test('the task and the method are not remembered for another kind of machine', async () => {
  const first = await createScheduledDispatch(server.context);
  await putWorkDetails(first, WORK_DETAILS).expect(200);
  const { requester, supplier, site } = first;
  const equipment = await createEquipment(server.context, supplier, { kind: 'crane' });

  const second = await createScheduledDispatch(server.context, { requester, supplier, site, equipment });

  expect((await getDispatch(second)).workDetails).toMatchObject({
    ...WORK_DETAILS,
    workDescription: null,
    workMethod: null,
  });
});
