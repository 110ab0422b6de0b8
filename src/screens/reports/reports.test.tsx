import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readQueue } from '@/services/reportQueue';
import { ReportsTab } from './ReportsTab';
import { WorkReportFormScreen } from './WorkReportFormScreen';

const REPORTS_PATH = '/dispatches/dispatch-1/work-reports';
const SERVER_TIME = '2027-06-16T03:00:00Z';
const DISPATCH = {
  id: 'dispatch-1',
  status: 'inProgress',
  startDate: '2027-06-14',
  endDate: '2027-06-18',
  sides: ['requester'],
  terms: { site: { name: 'Dongtan' }, equipment: { kind: 'excavator', tonnage: 14 } },
};

function createReport(date: string, overrides = {}) {
  const content = { dayType: 'full', hours: 8, overtime: 0, description: 'Digging', photoKey: null };
  return { id: date, date, ...content, status: 'submitted', version: 1, allowedActions: ['confirm'], ...overrides };
}

async function renderForm(reports, date?: string) {
  stubApi({ 'GET /dispatches/dispatch-1': DISPATCH, [`GET ${REPORTS_PATH}`]: { items: reports } });
  await renderScreen(WorkReportFormScreen, { params: { dispatchId: 'dispatch-1', date }, serverTime: SERVER_TIME });
  return screen.findByLabelText('Work done');
}

async function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: /^Submit report/ }));
  await screen.findByText('Sending your report');
  return (await readQueue('user-1'))[0].input;
}

test('the form opens on the latest day without a report', async () => {
  fireEvent.changeText(await renderForm([createReport('2027-06-16')]), 'Trenching');

  expect(await submitForm()).toMatchObject({ date: '2027-06-15', hours: 8, description: 'Trenching' });
});

test('an unworked day has no hours', async () => {
  fireEvent.changeText(await renderForm([]), 'Rain');

  fireEvent.press(screen.getByRole('button', { name: 'Increase Overtime' }));
  fireEvent.press(screen.getByRole('button', { name: 'Not worked' }));

  expect(await submitForm()).toMatchObject({ dayType: 'notWorked', hours: 0, overtime: 0 });
});

test('a blank description is refused before it is queued', async () => {
  fireEvent.changeText(await renderForm([]), '  ');

  fireEvent.press(screen.getByRole('button', { name: /^Submit report/ }));

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(await readQueue('user-1')).toEqual([]);
});

test('a returned report opens with its reason', async () => {
  await renderForm([createReport('2027-06-14', { status: 'returned', returnReason: 'Wrong hours' })], '2027-06-14');

  expect(screen.getByText('Wrong hours')).toBeOnTheScreen();
});

test('a correction names the version that it replaces', async () => {
  await renderForm([createReport('2027-06-14', { version: 2 })], '2027-06-14');

  expect(await submitForm()).toMatchObject({ description: 'Digging', replacesVersion: 2 });
});

test('only the selected reports are confirmed', async () => {
  const api = stubApi({
    [`GET ${REPORTS_PATH}`]: { items: [createReport('2027-06-15', { version: 3 }), createReport('2027-06-14')] },
    [`POST ${REPORTS_PATH}/confirm`]: undefined,
  });
  await renderScreen(() => <ReportsTab dispatch={DISPATCH} />, { serverTime: SERVER_TIME });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Select Mon 14 Jun' }));
  fireEvent.press(screen.getByRole('button', { name: 'Confirm 1 report' }));

  await waitFor(() =>
    expect(api.getRequests(`POST ${REPORTS_PATH}/confirm`)).toMatchObject([
      { body: { reports: [{ id: '2027-06-15', version: 3 }] } },
    ]),
  );
  await waitFor(() => expect(screen.getAllByText('Confirmed')).toHaveLength(2));
});
