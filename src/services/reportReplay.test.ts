import { createAccount } from '@dev/jest/createAccount';
import { createTaskList } from '@dev/jest/createTasks';
import { startTestServices } from '@dev/jest/startTestServices';
import { createProblem, stubApi, TIMEOUT } from '@dev/jest/stubApi';
import { TEST_PHOTO } from '@dev/jest/testViews';
import { runBackgroundSync } from './backgroundSync';
import { enqueueReport, readQueue } from './reportQueue';
import { replayReportQueue } from './reportReplay';
import { endSession, startSession } from './session';

const USER_ID = 'user-1';
const SUBMIT_ROUTE = 'POST /dispatches/dispatch-1/work-reports';

function enqueueDay(date: string, photo = null) {
  const input = { date, dayType: 'full', hours: 8, overtime: 0, description: 'Digging', photoKey: null } as const;
  return enqueueReport(USER_ID, { dispatchId: 'dispatch-1', siteName: 'Dongtan', input, photo });
}

function listSubmittedDates(api) {
  return api.getRequests(SUBMIT_ROUTE).map(({ body }) => body.date);
}

test('reports are sent in the order in which they were written', async () => {
  await startTestServices();
  const api = stubApi({ [SUBMIT_ROUTE]: {} });
  await Promise.all([enqueueDay('2027-06-02'), enqueueDay('2027-06-01')]);

  await replayReportQueue(USER_ID);

  expect(listSubmittedDates(api)).toEqual(['2027-06-02', '2027-06-01']);
  expect(await readQueue(USER_ID)).toEqual([]);
});

test('background fetch sends the waiting reports', async () => {
  await startTestServices();
  const api = stubApi({ 'GET /tasks': createTaskList([]), [SUBMIT_ROUTE]: {} });
  await enqueueDay('2027-06-01');

  await runBackgroundSync();

  expect(listSubmittedDates(api)).toEqual(['2027-06-01']);
});

test('a timeout keeps the later reports waiting', async () => {
  await startTestServices();
  const api = stubApi({ [SUBMIT_ROUTE]: TIMEOUT });
  await Promise.all([enqueueDay('2027-06-01'), enqueueDay('2027-06-02')]);

  await replayReportQueue(USER_ID);

  expect(listSubmittedDates(api)).toEqual(['2027-06-01']);
  expect(await readQueue(USER_ID)).toMatchObject([{ refusalCode: null }, { refusalCode: null }]);
});

test('after a lost response and a restart, the replay repeats the same key and body', async () => {
  const adapters = await startTestServices();
  const api = stubApi({ 'POST /files': { fileKey: 'photo-1' }, [SUBMIT_ROUTE]: TIMEOUT });
  await enqueueDay('2027-06-01', TEST_PHOTO);
  await replayReportQueue(USER_ID);

  await startTestServices({ adapters });
  api.setStub(SUBMIT_ROUTE, {});
  await replayReportQueue(USER_ID);

  const [firstRequest, secondRequest] = api.getRequests(SUBMIT_ROUTE);
  expect(secondRequest).toEqual(firstRequest);
  expect(firstRequest).toMatchObject({
    body: { photoKey: 'photo-1' },
    headers: { 'Idempotency-Key': expect.any(String) },
  });
  expect(api.getRequests('POST /files')).toHaveLength(1);
});

test('a refused report keeps its reason and does not block the next', async () => {
  await startTestServices();
  const refusal = createProblem(422, 'dateOutsideHire');
  stubApi({ [SUBMIT_ROUTE]: ({ body }) => (body.date === '2027-06-01' ? refusal : {}) });
  await Promise.all([enqueueDay('2027-06-01'), enqueueDay('2027-06-02')]);

  await replayReportQueue(USER_ID);

  expect(await readQueue(USER_ID)).toMatchObject([{ input: { date: '2027-06-01' }, refusalCode: 'dateOutsideHire' }]);
});

test("a sent report's photo is deleted from the phone", async () => {
  const adapters = await startTestServices();
  stubApi({ 'POST /files': { fileKey: 'photo-1' }, [SUBMIT_ROUTE]: {} });
  await enqueueDay('2027-06-01', TEST_PHOTO);

  await replayReportQueue(USER_ID);

  expect(adapters.fileSystem.deleteFile).toHaveBeenCalledTimes(1);
});

test("one account's report is kept, and not sent, while another is signed in", async () => {
  await startTestServices();
  const api = stubApi({ [SUBMIT_ROUTE]: {} });
  await enqueueDay('2027-06-01');
  await endSession('requested');
  await startSession({ account: createAccount({ id: 'user-2' }), accessToken: 'access-2', refreshToken: 'refresh-2' });

  await replayReportQueue(USER_ID);
  await replayReportQueue('user-2');

  expect(api.requests).toEqual([]);
  expect(await readQueue(USER_ID)).toHaveLength(1);
});
