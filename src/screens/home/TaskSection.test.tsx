import { act, screen, userEvent } from '@testing-library/react-native';
import { createOfferTask, createTaskList, JOB, ROW_ID } from '@dev/jest/createTasks';
import { createTestAdapters } from '@dev/jest/createTestAdapters';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi, TIMEOUT } from '@dev/jest/stubApi';
import { enqueueReport } from '@/services/reportQueue';
import { TaskSection } from './TaskSection';

const OFFER_ROW = { name: /Answer offer: Crane 50 t/ };

async function renderAlertPrompt(promptAnswer: 'granted' | 'denied') {
  stubApi({ 'GET /tasks': createTaskList() });
  const adapters = createTestAdapters();
  Object.assign(adapters.notifications, { permission: 'undetermined', promptAnswer });
  await renderScreen(TaskSection, { adapters });
  await screen.findByText(/^Get alerts for offers/);
  return adapters;
}

test('a row opens the screen that resolves it', async () => {
  stubApi({ 'GET /tasks': createTaskList([createOfferTask()]) });
  const { getCurrentRoute } = await renderScreen(TaskSection, { destinations: ['OfferDetail'] });

  await userEvent.press(await screen.findByRole('button', OFFER_ROW));

  expect(getCurrentRoute()).toMatchObject({ name: 'OfferDetail', params: { offerId: ROW_ID } });
});

test('a long list shows three rows until it is expanded', async () => {
  stubApi({ 'GET /tasks': createTaskList(['1', '2', '3', '4', '5'].map((id) => createOfferTask(id))) });
  await renderScreen(TaskSection);
  expect(await screen.findAllByRole('button', OFFER_ROW)).toHaveLength(3);

  await userEvent.press(screen.getByRole('button', { name: 'Show 2 more' }));

  expect(screen.getAllByRole('button', OFFER_ROW)).toHaveLength(5);
});

async function renderWithQueuedReport(dates: string[]) {
  const task = { ...JOB, id: 'task-1', type: 'writeReports', dispatchId: ROW_ID, dates } as const;
  stubApi({ 'GET /tasks': createTaskList([task]) });
  const view = await renderScreen(TaskSection, { destinations: ['WorkReportForm'] });
  await screen.findByText('Write work report');
  const input = { date: '2027-06-14', dayType: 'full', hours: 8, overtime: 0, description: 'Digging' } as const;
  await act(() => enqueueReport('user-1', { dispatchId: ROW_ID, siteName: JOB.siteName, input, photo: null }));
  return view;
}

test('a report that waits in the queue resolves its task', async () => {
  await renderWithQueuedReport(['2027-06-14']);

  expect(await screen.findByText('Nothing is waiting for you')).toBeOnTheScreen();
});

test('a task opens its first day that is not in the queue', async () => {
  const { getCurrentRoute } = await renderWithQueuedReport(['2027-06-14', '2027-06-15']);

  await pressButton(/15 Jun/);

  expect(getCurrentRoute()).toMatchObject({ name: 'WorkReportForm', params: { date: '2027-06-15' } });
});

test('a timeout offers a retry', async () => {
  const api = stubApi({ 'GET /tasks': TIMEOUT });
  await renderScreen(TaskSection);
  const retryButton = await screen.findByRole('button', { name: /retry|try again/i });
  api.setStub('GET /tasks', createTaskList());

  await userEvent.press(retryButton);

  expect(await screen.findByText('Nothing is waiting for you')).toBeOnTheScreen();
});

test('the system asks for permission only after the user turns alerts on', async () => {
  const { notifications } = await renderAlertPrompt('granted');
  expect(notifications.permission).toBe('undetermined');

  await userEvent.press(screen.getByRole('button', { name: 'Turn on' }));

  expect(await screen.findByText('Alerts are on')).toBeOnTheScreen();
});

test('a refused permission leads to the settings', async () => {
  const { linking } = await renderAlertPrompt('denied');

  await userEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  await pressButton('Open settings');

  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});
