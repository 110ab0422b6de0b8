import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi, type RecordedRequest } from '@dev/jest/stubApi';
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

const MONTH_TOTALS = { totals: STATEMENT.totals, outstandingAmount: 0 };

function createPage(statements: (typeof STATEMENT)[], groupBy: unknown, nextCursor: string | null = null) {
  const groupField = groupBy === 'site' ? 'siteId' : 'supplierId';
  const items = statements.map((statement) => ({ ...statement, groupId: statement[groupField], groupTotal: 1 }));
  return { ...MONTH_TOTALS, items, groupBy, nextCursor };
}

async function renderMonth(firstPage: (typeof STATEMENT)[], secondPage?: (typeof STATEMENT)[]) {
  const api = stubApi({
    'GET /statements': ({ query: { groupBy, cursor } }: RecordedRequest) =>
      secondPage && cursor === 'page-2'
        ? createPage(secondPage, groupBy)
        : createPage(firstPage, groupBy, secondPage && 'page-2'),
  });
  await renderScreen(StatementsScreen, { account: { roles: ['requester'] }, serverTime: '2027-06-15T00:00:00Z' });
  return api;
}

test("grouping by supplier puts that supplier's sites under one heading", async () => {
  await renderMonth([STATEMENT, { ...STATEMENT, siteId: 'site-2', siteName: 'Pangyo' }]);

  await pressButton('By supplier');

  expect(await screen.findAllByRole('heading', { name: 'Hanul Heavy' })).toHaveLength(1);
});

test('scrolling to the end of the month loads its second page', async () => {
  // FlashList's Jest setup measures each row as 100 points and the list as 900, so 30 rows overflow it.
  const firstPage = Array.from({ length: 30 }, (_item, index) => ({
    ...STATEMENT,
    siteId: `site-${index}`,
    siteName: `Site ${index}`,
  }));
  const api = await renderMonth(firstPage, [{ ...STATEMENT, siteId: 'site-30', siteName: 'Pangyo' }]);
  const firstHeading = await screen.findByText('Site 0');
  expect(api.getRequests('GET /statements')).toHaveLength(1);

  fireEvent.scroll(firstHeading, { nativeEvent: { contentOffset: { x: 0, y: 2100 } } });

  expect(await screen.findByText('Pangyo')).toBeOnTheScreen();
});

test('an overdue statement is flagged', async () => {
  await renderMonth([{ ...STATEMENT, status: 'overdue' }]);

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('the stepper loads the previous month', async () => {
  const api = await renderMonth([]);

  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(await screen.findByText('No work reported in May 2027')).toBeOnTheScreen();
  expect(api.getRequests('GET /statements').at(-1)?.query).toMatchObject({ side: 'requester', month: '2027-05' });
});

test('marking a statement paid sends the total that was shown', async () => {
  const api = stubApi({
    [`GET ${DETAIL_PATH}`]: { ...STATEMENT, allowedActions: ['markPaid'] },
    [`PUT ${DETAIL_PATH}/payment`]: undefined,
  });
  await renderScreen(StatementDetailScreen, { params: KEY });

  await pressButton('Mark as paid');
  const dialog = await screen.findByLabelText('Did you receive ₩825,000?');
  fireEvent.press(within(dialog).getByRole('button', { name: 'Mark as paid' }));

  await waitFor(() =>
    expect(api.getRequests(`PUT ${DETAIL_PATH}/payment`)).toMatchObject([{ body: { total: 825_000 } }]),
  );
  await screen.findByText('Marked as paid');
});
