import { createOfferTask, createTaskList, JOB, QUAL_DOC, ROW_ID } from '@dev/jest/createTasks';
import { startTestServices } from '@dev/jest/startTestServices';
import { stubApi } from '@dev/jest/stubApi';
import { updateAlerts } from './alerts';
import { runBackgroundSync } from './backgroundSync';

const USER_ID = 'user-1';
const OFFER_LIST = createTaskList([createOfferTask()]);
const REMINDER = { ...QUAL_DOC, id: 'expiry:1', daysLeft: 7, remindAt: '2099-01-01T00:00:00.000Z' };

/** A device that has already seen an empty task list. */
async function startKnownDevice() {
  const { notifications } = await startTestServices();
  await updateAlerts(USER_ID, createTaskList());
  return notifications;
}

test('the first task list on a device raises no alert', async () => {
  const { notifications } = await startTestServices();

  await updateAlerts(USER_ID, OFFER_LIST);

  expect(notifications.displayed).toEqual([]);
});

test('background fetch raises an alert that links to a new offer', async () => {
  const notifications = await startKnownDevice();
  stubApi({ 'GET /tasks': OFFER_LIST });

  await runBackgroundSync();

  expect(notifications.displayed).toMatchObject([
    { title: 'Answer offer: Crane 50 t', body: 'By 21:30 · Dongtan Logistics', url: `jangbiro://offers/${ROW_ID}` },
  ]);
});

test('concurrent updates raise one alert', async () => {
  const displayNotification = jest.spyOn(await startKnownDevice(), 'displayNotification');

  await Promise.all([updateAlerts(USER_ID, OFFER_LIST), updateAlerts(USER_ID, OFFER_LIST)]);

  expect(displayNotification).toHaveBeenCalledTimes(1);
});

test('a resolved task loses its alert', async () => {
  const notifications = await startKnownDevice();
  await updateAlerts(USER_ID, OFFER_LIST);

  await updateAlerts(USER_ID, createTaskList());

  expect(notifications.displayed).toEqual([]);
});

test('a report that falls due at midnight raises no alert', async () => {
  const notifications = await startKnownDevice();
  const task = { ...JOB, id: '1', type: 'writeReports', dispatchId: ROW_ID, dates: ['2027-06-08'] };

  await updateAlerts(USER_ID, createTaskList([task]));

  expect(notifications.displayed).toEqual([]);
});

test("an update for a user who has signed out does not reach the next user's phone", async () => {
  const notifications = await startKnownDevice();

  await updateAlerts('previous-user', createTaskList([], [REMINDER]));

  expect(notifications.scheduled).toEqual([]);
});

test('nothing is raised or scheduled without permission', async () => {
  const notifications = await startKnownDevice();
  notifications.permission = 'denied';

  await updateAlerts(USER_ID, createTaskList([createOfferTask()], [REMINDER]));

  expect([...notifications.displayed, ...notifications.scheduled]).toEqual([]);
});

test('an expiry reminder is scheduled for its time', async () => {
  const notifications = await startKnownDevice();

  await updateAlerts(USER_ID, createTaskList([], [REMINDER]));

  expect(notifications.scheduled).toMatchObject([
    { title: 'Renew: Insurance', body: '7 days left · 경기02가 6817', triggerAt: new Date(REMINDER.remindAt) },
  ]);
});

test('renewing a document cancels its reminder', async () => {
  const notifications = await startKnownDevice();
  await updateAlerts(USER_ID, createTaskList([], [REMINDER]));

  await updateAlerts(USER_ID, createTaskList());

  expect(notifications.scheduled).toEqual([]);
});

test("a reminder that is past on the phone's clock is not scheduled", async () => {
  const notifications = await startKnownDevice();

  await updateAlerts(USER_ID, createTaskList([], [{ ...REMINDER, remindAt: '2020-01-01T00:00:00.000Z' }]));

  expect(notifications.scheduled).toEqual([]);
});
