import { createUploadResult } from '@dev/jest/fleetFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { act, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { queryClient } from '@/services/queryClient';
import { WorkPhotoScreen } from './WorkPhotoScreen';

const WITHHELD_PHOTO = createUploadResult({
  maskStatus: 'needsReview',
  allowedActions: ['addMasks', 'confirmNoNumber'],
});

/** States that the photo shows no ID number. The request stays pending until `finishRequest` is called. */
async function submitReview() {
  let resolveResponse: (response: object) => void = () => {};
  stubApi({
    'GET /files/upload-1/metadata': WITHHELD_PHOTO,
    'POST /files/upload-1/no-number-statement': () => new Promise((resolve) => (resolveResponse = resolve)),
  });
  const { getCurrentRoute } = await renderScreen(WorkPhotoScreen, {
    params: { fileKey: 'upload-1' },
    destinations: ['About'],
  });
  await pressButton('No number');
  await pressButton('It shows none');

  async function finishRequest() {
    resolveResponse(createUploadResult({ maskStatus: 'notApplicable' }));
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  }
  return { getCurrentRoute, finishRequest };
}

test('closes when the review is saved', async () => {
  const { getCurrentRoute, finishRequest } = await submitReview();

  await finishRequest();

  expect(getCurrentRoute()?.name).toBe('Previous');
});

test('does not close another screen that was opened before the review is saved', async () => {
  const { getCurrentRoute, finishRequest } = await submitReview();

  await pressButton('Close');
  act(() => navigationRef.navigate('About'));
  await finishRequest();

  expect(getCurrentRoute()?.name).toBe('About');
});
