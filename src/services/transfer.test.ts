import { startTestServices } from '@dev/jest/startTestServices';
import { TEST_PHOTO } from '@dev/jest/testViews';
import { CanceledError, type AxiosProgressEvent } from 'axios';
import { httpClient, REQUEST_TIMEOUT_MS } from './httpClient';
import { uploadFile } from './upload';

/** Starts an upload whose transport never responds, and reports progress when the test says so. */
async function startUpload(signal?: AbortSignal) {
  let reportProgress: (progress: number) => void = () => {};
  httpClient.defaults.adapter = (config) =>
    new Promise((_resolve, reject) => {
      reportProgress = (progress) => config.onUploadProgress?.({ progress } as AxiosProgressEvent);
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    });
  const [onProgress, onFailure] = [jest.fn(), jest.fn()];
  uploadFile('/files', { file: TEST_PHOTO, onProgress, signal }).catch(onFailure);
  await jest.advanceTimersByTimeAsync(0);
  return { reportProgress, onProgress, onFailure };
}

beforeEach(async () => {
  await startTestServices();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('an upload times out after 15 seconds without progress', async () => {
  const { onFailure } = await startUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('an upload that progresses outlasts the timeout', async () => {
  const { reportProgress, onProgress, onFailure } = await startUpload();

  for (const progress of [0.3, 0.6, 0.9]) {
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    reportProgress(progress);
  }

  expect(onProgress).toHaveBeenLastCalledWith(0.9);
  expect(onFailure).not.toHaveBeenCalled();
});

test('a cancelled upload is not reported as a timeout', async () => {
  const controller = new AbortController();
  const { onFailure } = await startUpload(controller.signal);

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'cancelled' }));
});
