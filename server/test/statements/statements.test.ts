import { describe, expect, test } from 'vitest';
import type { DispatchFixture } from '../../dev/factories/dispatches.js';
import type { StatementSummary } from '../../src/modules/statements/schemas.js';
import { createDispatchHelpers } from '../dispatches/dispatch-helpers.js';
import { setUpTestServer } from '../support/test-server.js';
import { createConfirmedReport, createRunningHire, submitReport } from '../work-reports/report-requests.js';

const server = setUpTestServer();

function getStatementPath({ site, supplier }: DispatchFixture, month = '2027-05') {
  return `/statements/${site.id}/${supplier.id}/${month}`;
}

async function getStatement(hire: DispatchFixture, month?: string) {
  return (await server.requestAs(hire.requester).get(getStatementPath(hire, month)).expect(200)).body;
}

function markPaid(hire: DispatchFixture, total: number) {
  return server
    .requestAs(hire.supplier)
    .put(`${getStatementPath(hire)}/payment`)
    .send({ total });
}

test.each([
  ['full', 8, { amount: 750_005, vat: 75_000 }],
  ['half', 4, { amount: 375_002, vat: 37_500 }],
  ['notWorked', 0, { amount: 0, vat: 0 }],
])('a %s day is priced and rounded down to the won', async (dayType, hours, expectedRow) => {
  const hire = await createRunningHire(server, { request: { offeredRate: 750_005 } });
  await createConfirmedReport(server, hire, { dayType, hours });

  expect((await getStatement(hire)).rows).toMatchObject([expectedRow]);
});

test('overtime is billed at an eighth of the day rate by default', async () => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, { overtime: 1.5 });

  expect((await getStatement(hire)).rows[1]).toMatchObject({ item: 'overtime', amount: 140_625, vat: 14_062 });
});

test('transport stays with the day that was confirmed first', async () => {
  const hire = await createRunningHire(server, { request: { transportFee: 200_000 } });
  await createConfirmedReport(server, hire, { date: '2027-06-01' });
  await createConfirmedReport(server, hire, { date: '2027-05-31' });

  expect((await getStatement(hire, '2027-05')).totals.amount).toBe(750_000);
  expect((await getStatement(hire, '2027-06')).totals.amount).toBe(950_000);
});

test('transport that the lessor bears is not billed', async () => {
  const hire = await createRunningHire(server, { request: { transportFee: 200_000, transportPayer: 'lessor' } });
  await createConfirmedReport(server, hire, {});

  expect((await getStatement(hire)).totals.amount).toBe(750_000);
});

test('an unconfirmed report is listed outside the total', async () => {
  const hire = await createRunningHire(server);
  await submitReport(server, hire, {});

  expect(await getStatement(hire)).toMatchObject({
    status: 'nothingBilled',
    totals: { total: 0 },
    unconfirmedReports: [{ date: '2027-05-27' }],
  });
});

test.each([
  ["the month's end while the hire continues", '2027-05-31', '2027-06-30'],
  ["the hire's end in its last month", '2027-06-01', '2027-07-05'],
])('payment days count from %s', async (_title, date, expectedDueDate) => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, { date });

  expect((await getStatement(hire, date.slice(0, 7))).dueDate).toBe(expectedDueDate);
});

test.each([
  ['2027-06-30', 'unpaid'],
  ['2027-07-01', 'overdue'],
])('on %s a statement due on 30 June is %s', async (today, expectedStatus) => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, {});
  server.setSeoulTime(today);

  expect((await getStatement(hire)).status).toBe(expectedStatus);
});

test('a confirmation after payment shows as outstanding', async () => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, { date: '2027-05-27' });
  await markPaid(hire, 825_000).expect(204);
  expect((await getStatement(hire)).status).toBe('paid');

  await createConfirmedReport(server, hire, { date: '2027-05-28', dayType: 'half', hours: 4 });

  expect(await getStatement(hire)).toMatchObject({ status: 'unpaid', paidAmount: 825_000, outstandingAmount: 412_500 });
});

test('a total that has changed cannot be marked paid', async () => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, { overtime: 1 });

  expect((await markPaid(hire, 825_000)).body.code).toBe('staleVersion');
});

test('a payment record can be removed', async () => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, {});
  await markPaid(hire, 825_000);

  await server
    .requestAs(hire.supplier)
    .delete(`${getStatementPath(hire)}/payment`)
    .expect(204);

  expect((await getStatement(hire)).status).toBe('unpaid');
});

test('a month has one statement per supplier and site, and their sum', async () => {
  const hire = await createRunningHire(server);
  const { requester, supplier, site } = hire;
  const hires = [
    hire,
    await createRunningHire(server, { requester, supplier, site }),
    await createRunningHire(server, { requester, site }),
  ];
  for (const eachHire of hires) await createConfirmedReport(server, eachHire, {});

  const { body } = await server.requestAs(requester).get('/statements').query({ side: 'requester', month: '2027-05' });

  expect(body.items.map((item: StatementSummary) => item.totals.total).sort()).toEqual([1_650_000, 825_000]);
  expect(body.totals).toEqual({ amount: 2_250_000, vat: 225_000, total: 2_475_000 });
});

describe("a month's list", () => {
  async function listMonth({ requester }: DispatchFixture, query = {}) {
    const request = server.requestAs(requester).get('/statements');
    return (await request.query({ side: 'requester', month: '2027-05', ...query }).expect(200)).body;
  }

  /** Bills one day for each of two suppliers at the first site, and a day and overtime for one of them at another. */
  async function createThreeStatements() {
    const hire = await createRunningHire(server);
    const { requester, supplier, site } = hire;
    await createConfirmedReport(server, hire, {});
    await createConfirmedReport(server, await createRunningHire(server, { requester, site }), {});
    await createConfirmedReport(server, await createRunningHire(server, { requester, supplier }), { overtime: 1.5 });
    return hire;
  }

  test('has a statement whose reports are all unconfirmed', async () => {
    const hire = await createRunningHire(server);
    await submitReport(server, hire, {});

    expect((await listMonth(hire)).items).toMatchObject([{ status: 'nothingBilled', unconfirmedCount: 1 }]);
  });

  test.each([
    ['site', [1_650_000, 1_650_000, 979_687]],
    ['counterparty', [1_804_687, 1_804_687, 825_000]],
  ])('grouped by %s starts with the largest group', async (groupBy, expectedTotals) => {
    const { items } = await listMonth(await createThreeStatements(), { groupBy });

    expect(items.map((item: { groupTotal: number }) => item.groupTotal)).toEqual(expectedTotals);
  });

  test('continues a group on the next page', async () => {
    const hire = await createThreeStatements();

    const firstPage = await listMonth(hire, { limit: 1 });
    const secondPage = await listMonth(hire, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toEqual((await listMonth(hire)).items);
  });

  test("gives the whole month's totals with a page", async () => {
    const hire = await createThreeStatements();
    await markPaid(hire, 825_000).expect(204);

    expect(await listMonth(hire, { limit: 1 })).toMatchObject({
      totals: { amount: 2_390_625, vat: 239_062, total: 2_629_687 },
      outstandingAmount: 1_804_687,
    });
  });
});

test('the unpaid list pages through months, oldest first', async () => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, { date: '2027-06-01' });
  await createConfirmedReport(server, hire, { date: '2027-05-31' });
  const listUnpaid = (cursor?: string) =>
    server.requestAs(hire.supplier).get('/statements/unpaid').query({ side: 'supplier', limit: 1, cursor });

  const firstPage = (await listUnpaid()).body;
  const secondPage = (await listUnpaid(firstPage.nextCursor)).body;

  expect(firstPage.items).toMatchObject([{ month: '2027-05' }]);
  expect(secondPage).toMatchObject({ items: [{ month: '2027-06' }], nextCursor: null });
});

test('a paid statement leaves the unpaid list', async () => {
  const hire = await createRunningHire(server);
  await createConfirmedReport(server, hire, {});
  await markPaid(hire, 825_000);

  const { body } = await server.requestAs(hire.requester).get('/statements/unpaid').query({ side: 'requester' });

  expect(body.items).toEqual([]);
});

test("a statement names the supplier as the month's latest revision does", async () => {
  const hire = await createRunningHire(server);
  const asSupplier = server.requestAs(hire.supplier);
  await createConfirmedReport(server, hire, { date: '2027-05-27' });
  await asSupplier.put('/company').send({ name: '한울건기', bizRegNo: '1234567891' }).expect(200);
  await createDispatchHelpers(server).applyRevision(hire, {});
  await createConfirmedReport(server, hire, { date: '2027-05-28' });

  const { body } = await asSupplier.get(`/statements/${hire.site.id}/${hire.supplier.id}/2027-05`).expect(200);
  expect(body.supplierName).toBe('한울건기');
});
