import { renderScreen } from '@dev/jest/renderScreen';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/services/queryClient';
import { FileViewerScreen } from './FileViewerScreen';

const FILE_ROUTE = 'GET /files/key-1';

async function renderViewer(response: string | object = 'pdf') {
  const api = stubApi({ [FILE_ROUTE]: response });
  const { adapters } = await renderScreen(FileViewerScreen, {
    params: { path: '/files/key-1', title: 'Statement 6/2027' },
  });
  return { api, adapters };
}

test('counts the pages', async () => {
  await renderViewer();
  const pdfView = await screen.findByTestId('pdf-view');
  fireEvent(pdfView, 'load', 3);
  fireEvent(pdfView, 'pageChange', 2, 3);
  expect(screen.getByText('2 / 3')).toBeVisible();
});

test('saves the open file without downloading it again', async () => {
  const { api, adapters } = await renderViewer();
  await screen.findByTestId('pdf-view');
  fireEvent.press(screen.getByRole('button', { name: 'Download' }));
  await screen.findByText('Saved');
  expect(adapters.fileSystem.saveCopy).toHaveBeenCalledWith(expect.objectContaining({ name: 'Statement 6-2027.pdf' }));
  expect(api.getRequests(FILE_ROUTE)).toHaveLength(1);
});

test('does not download again when other data is invalidated', async () => {
  const { api } = await renderViewer();
  await screen.findByTestId('pdf-view');
  await act(() => queryClient.invalidateQueries());
  expect(api.getRequests(FILE_ROUTE)).toHaveLength(1);
});

test('explains a refusal, and shows the file after a successful retry', async () => {
  const { api } = await renderViewer(createProblem(403, 'fileNeedsReview'));
  await screen.findByText('This file is available once its owner has masked the ID number.');
  api.setStub(FILE_ROUTE, 'pdf');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByTestId('pdf-view')).toBeVisible();
});

test('offers a retry when the PDF cannot be displayed', async () => {
  await renderViewer();
  fireEvent(await screen.findByTestId('pdf-view'), 'error', new Error('Corrupt file'));
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
