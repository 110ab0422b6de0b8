import { createDispatch } from '@dev/jest/dispatchFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createReport, REPORTS_PATH, SERVER_TIME } from '@dev/jest/reportFixtures';
import { stubApi } from '@dev/jest/stubApi';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/services/queryClient';
import { readQueue } from '@/services/reportQueue';
import type { WorkReport } from '@/services/workReportService';
import { WorkReportFormScreen } from './WorkReportFormScreen';

async function renderForm(reports: WorkReport[], date?: string) {
  const api = stubApi({ 'GET /dispatches/dispatch-1': createDispatch(), [`GET ${REPORTS_PATH}`]: { items: reports } });
  await renderScreen(WorkReportFormScreen, { params: { dispatchId: 'dispatch-1', date }, serverTime: SERVER_TIME });
  await screen.findByLabelText('Work done');
  return api;
}

function enterDescription(text: string) {
  fireEvent.changeText(screen.getByLabelText('Work done'), text);
}

async function submitForm() {
  await pressButton(/^Submit report/);
  await screen.findByText('Sending your report');
  return (await readQueue('user-1'))[0]?.input;
}

test('the form opens on the latest day without a report', async () => {
  await renderForm([createReport('2027-06-16')]);

  enterDescription('Trenching');

  expect(await submitForm()).toMatchObject({ date: '2027-06-15', hours: 8, description: 'Trenching' });
});

test('an unworked day has no hours', async () => {
  await renderForm([]);
  enterDescription('Rain');

  fireEvent.press(screen.getByRole('button', { name: 'Increase Overtime' }));
  fireEvent.press(screen.getByRole('button', { name: /^Day/ }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Not worked' }));

  expect(await submitForm()).toMatchObject({ dayType: 'notWorked', hours: 0, overtime: 0 });
});

test('a blank description is refused before it is queued', async () => {
  await renderForm([]);
  enterDescription('  ');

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

test('a report that was missing from the cached list fills the untouched fields', async () => {
  const api = await renderForm([], '2027-06-14');
  enterDescription('Trenching');

  const report = createReport('2027-06-14', { status: 'returned', returnReason: 'Wrong hours', hours: 6 });
  api.setStub(`GET ${REPORTS_PATH}`, { items: [report] });
  await act(() => queryClient.invalidateQueries());
  await screen.findByText('Wrong hours');

  expect(await submitForm()).toMatchObject({ description: 'Trenching', hours: 6, replacesVersion: 1 });
});

test('a confirmed report cannot be submitted again', async () => {
  await renderForm([createReport('2027-06-14', { status: 'confirmed' })], '2027-06-14');

  expect(screen.getByRole('button', { name: /^Submit report/ })).toBeDisabled();
});

test("a confirmed report's fields cannot be edited", async () => {
  await renderForm([createReport('2027-06-14', { status: 'confirmed' })], '2027-06-14');

  expect(screen.getByLabelText('Work done')).toHaveProp('readOnly', true);
  expect(screen.getByRole('button', { name: 'Day type' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Increase Overtime' })).toBeDisabled();
});

test('leaving still asks about typed text after a refetch has changed the form', async () => {
  const api = await renderForm([], '2027-06-14');
  enterDescription('Trenching');
  api.setStub(`GET ${REPORTS_PATH}`, { items: [createReport('2027-06-14', { hours: 6 })] });
  await act(() => queryClient.invalidateQueries());
  await screen.findByRole('button', { name: 'Submit report · 6 h' });

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
