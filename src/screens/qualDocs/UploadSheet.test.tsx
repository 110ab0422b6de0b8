import { createUploadResult } from '@dev/jest/fleetFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { TEST_PHOTO } from '@dev/jest/testViews';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { UploadSheet } from './UploadSheet';

const LIBRARY_PHOTO = { ...TEST_PHOTO, uri: 'file:///cache/back.jpg' };

async function renderSheet() {
  const onUploaded = jest.fn();
  const { adapters } = await renderScreen(() => (
    <UploadSheet visible docType="idCard" onClose={jest.fn()} onUploaded={onUploaded} />
  ));
  jest.mocked(adapters.imagePicker.pickImage).mockResolvedValue({ status: 'picked', file: LIBRARY_PHOTO });
  return { adapters, onUploaded };
}

test('sends a camera photo and a library photo as one document', async () => {
  const api = stubApi({ 'POST /files': createUploadResult() });
  const { adapters, onUploaded } = await renderSheet();
  await pressButton('Camera');
  // The camera is a native modal, so the sheet hides it only in the test renderer's single tree.
  await fireEventAsync.press(await screen.findByLabelText('Take photo', { includeHiddenElements: true }));
  await screen.findByRole('button', { name: 'Upload 1 file' });
  await pressButton('Library');
  await pressButton('Upload 2 files');

  await waitFor(() => expect(onUploaded).toHaveBeenCalledWith(createUploadResult()));
  expect(api.getRequests('POST /files')).toHaveLength(1);
  expect(jest.mocked(adapters.upload.appendFile).mock.calls.map((call) => call[2])).toEqual([
    TEST_PHOTO,
    LIBRARY_PHOTO,
  ]);
});

test('deletes the unmasked photo from the cache after the upload', async () => {
  stubApi({ 'POST /files': createUploadResult() });
  const { adapters } = await renderSheet();
  await pressButton('Library');
  await pressButton('Upload 1 file');
  await waitFor(() => expect(adapters.fileSystem.deleteFile).toHaveBeenCalledWith(LIBRARY_PHOTO));
});

test('explains a refusal and keeps the page', async () => {
  stubApi({ 'POST /files': createProblem(422, 'passwordProtectedPdf') });
  await renderSheet();
  await pressButton('File');
  await pressButton('Upload 1 file');
  expect(await screen.findByText(/This PDF needs a password/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove page 1' })).toBeOnTheScreen();
});

test('returns to the chosen pages when the upload is cancelled', async () => {
  let finishRequest: (result: unknown) => void = () => {};
  stubApi({ 'POST /files': () => new Promise((resolve) => (finishRequest = resolve)) });
  const { onUploaded } = await renderSheet();
  await pressButton('File');
  await pressButton('Upload 1 file');
  await pressButton('Cancel');
  finishRequest(createUploadResult());
  expect(await screen.findByRole('button', { name: 'Upload 1 file' })).toBeOnTheScreen();
  expect(onUploaded).not.toHaveBeenCalled();
});

test('offers the file picker when the camera is denied', async () => {
  const { adapters } = await renderSheet();
  jest.mocked(adapters.camera.requestPermission).mockResolvedValue('denied');
  await pressButton('Camera');
  await pressButton('Choose a file');
  expect(await screen.findByRole('button', { name: 'Upload 1 file' })).toBeOnTheScreen();
});

test('offers the settings when the photo library is denied', async () => {
  const { adapters } = await renderSheet();
  jest.mocked(adapters.imagePicker.pickImage).mockResolvedValue({ status: 'denied' });
  await pressButton('Library');
  await pressButton('Open settings');
  expect(adapters.linking.openSettings).toHaveBeenCalled();
});
