import { startTestServices } from '@dev/jest/startTestServices';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { downloadFile } from './download';

test.each([
  [403, 'fileNeedsReview'],
  [500, 'internalError'],
] as const)('the body of a %i response is not cached as the file', async (status, code) => {
  stubApi({ 'GET /files/1': createProblem(status, code) });
  const { fileSystem } = await startTestServices();

  await expect(downloadFile({ path: '/files/1', fileName: 'contract.pdf' })).rejects.toMatchObject({ status });

  expect(fileSystem.writeCacheFile).not.toHaveBeenCalled();
});
