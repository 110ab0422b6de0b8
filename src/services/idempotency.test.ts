import { startTestServices } from '@dev/jest/startTestServices';
import { stubApi, TIMEOUT } from '@dev/jest/stubApi';
import { TEST_PHOTO } from '@dev/jest/testViews';
import { api } from './api';
import { retryDocuments } from './dispatchService';
import { uploadWorkPhoto } from './workReportService';

const INVITATION = { email: 'soojin@sejin.example', role: 'approver' } as const;

describe('the Idempotency-Key of a second submission', () => {
  test.each([
    ['is the same after a timeout', TIMEOUT, INVITATION, 1],
    ['is new after a timeout and an edit', TIMEOUT, { ...INVITATION, email: 'other@sejin.example' }, 2],
    ['is new after a success', {}, INVITATION, 2],
  ])('%s', async (_title, firstResponse, secondBody, expectedKeyCount) => {
    const server = stubApi({ 'POST /company/invitations': firstResponse });
    await startTestServices();
    await Promise.allSettled([api.post('/company/invitations', { body: INVITATION })]);
    server.setStub('POST /company/invitations', {});

    await api.post('/company/invitations', { body: secondBody });

    expect(new Set(server.requests.map(({ headers }) => headers['Idempotency-Key'])).size).toBe(expectedKeyCount);
  });

  test.each([
    ['a retry of pending PDFs', () => retryDocuments('dispatch-1')],
    ["a queued report's upload", () => uploadWorkPhoto(TEST_PHOTO)],
  ])('is the same after a timeout and %s', async (_description, sendBackgroundCall) => {
    const server = stubApi({
      'POST /company/invitations': TIMEOUT,
      'POST /dispatches/dispatch-1/retry-documents': {},
      'POST /files': {},
    });
    await startTestServices();
    await expect(api.post('/company/invitations', { body: INVITATION })).rejects.toThrow();
    await sendBackgroundCall();
    server.setStub('POST /company/invitations', {});

    await api.post('/company/invitations', { body: INVITATION });

    const [firstRequest, secondRequest] = server.getRequests('POST /company/invitations');
    expect(secondRequest.headers['Idempotency-Key']).toBe(firstRequest.headers['Idempotency-Key']);
  });
});
