import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { StatementDetailScreen } from './StatementDetailScreen';
import { StatementsScreen } from './StatementsScreen';

const KEY = { siteId: 'site-1', supplierId: 'supplier-1', month: '2027-06' };
const DETAIL_PATH = '/statements/site-1/supplier-1/2027-06';
const STATEMENT = {
  ...KEY,
  siteName: 'Dongtan',
  supplierName: 'Hanul Heavy',
  customerName: 'Sejin Construction',
  dayCounts: { full: 1, half: 0, notWorked: 0 },
  overtimeHours: 0,
  unconfirmedCount: 0,
  totals: { amount: 750_000, vat: 75_000, total: 825_000 },
  paidAmount: 0,
  outstandingAmount: 825_000,
  dueDate: '2027-07-05',
  status: 'unpaid',
  rows: [],
  unconfirmedReports: [],
  allowedActions: [],
};

function renderMonth(statements) {
  const totals = { amount: 9_000_000, vat: 900_000, total: 9_900_000 };
  const api = stubApi({
    'GET /statements': ({ query: { groupBy } }) => {
      const groupField = groupBy === 'site' ? 'siteId' : 'supplierId';
      const items = statements.map((statement) => ({ ...statement, groupId: statement[groupField], groupTotal: 1 }));
      return { items, nextCursor: null, groupBy, totals, outstandingAmount: 0 };
    },
  });
  const options = { account: { roles: ['requester'] }, serverTime: '2027-06-15T00:00:00Z' };
  return renderScreen(StatementsScreen, options).then(() => api);
}

test("grouping by supplier puts that supplier's sites under one heading", async () => {
  await renderMonth([STATEMENT, { ...STATEMENT, siteId: 'site-2', siteName: 'Pangyo' }]);

  fireEvent.press(await screen.findByRole('button', { name: 'By supplier' }));

  expect(await screen.findByText('Hanul Heavy')).toBeOnTheScreen();
});

test('an overdue statement is flagged', async () => {
  await renderMonth([{ ...STATEMENT, status: 'overdue' }]);

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('the previous month is one tap away', async () => {
  const api = await renderMonth([]);

  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(await screen.findByText('No work reported in May 2027')).toBeOnTheScreen();
  expect(api.getRequests('GET /statements').at(-1).query).toMatchObject({ side: 'requester', month: '2027-05' });
});

test('marking a statement paid sends the total that was shown', async () => {
  const api = stubApi({
    [`GET ${DETAIL_PATH}`]: { ...STATEMENT, allowedActions: ['markPaid'] },
    [`PUT ${DETAIL_PATH}/payment`]: undefined,
  });
  await renderScreen(StatementDetailScreen, { params: KEY });

  fireEvent.press(await screen.findByRole('button', { name: 'Mark as paid' }));
  const dialog = await screen.findByLabelText('Did you receive ₩825,000?');
  fireEvent.press(within(dialog).getByRole('button', { name: 'Mark as paid' }));

  await waitFor(() =>
    expect(api.getRequests(`PUT ${DETAIL_PATH}/payment`)).toMatchObject([{ body: { total: 825_000 } }]),
  );
  await screen.findByText('Marked as paid');
});
