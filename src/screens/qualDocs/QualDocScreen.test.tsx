import { createOwnEquipment, createUploadResult } from '@dev/jest/fleetFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { QualDocType, UploadResult } from '@/services/qualDocService';
import { QualDocScreen } from './QualDocScreen';

const UNREADABLE_PAGE = { width: 1000, height: 500, path: '/files/upload-1/pages/0', needsReview: true };
const UNREADABLE_FILE: Partial<UploadResult> = {
  maskStatus: 'needsReview',
  pages: [UNREADABLE_PAGE],
  reviewDeadline: '2027-05-27T00:00:00Z',
};

async function renderDocument(docType: QualDocType, overrides: Partial<UploadResult> = {}) {
  const file = createUploadResult(overrides);
  const { fileKey, suggestedExpiresOn } = file;
  const api = stubApi({
    'GET /my/equipment/equipment-1': createOwnEquipment(),
    [`GET /files/${fileKey}/metadata`]: file,
    'GET /files/upload-1/pages/0': 'image',
    'POST /qual-docs': { items: [] },
  });
  const params = { subjectType: 'equipment', subjectId: 'equipment-1', docType, fileKey, suggestedExpiresOn };
  return { api, ...(await renderScreen(QualDocScreen, { params, serverTime: '2027-05-20T00:00:00Z' })) };
}

/** Draws from a quarter to a half of the page, which is 400 × 200 points at (16, 116). */
async function drawBox() {
  const layout = { width: 432, height: 432 };
  await fireEventAsync(await screen.findByTestId('mask-canvas'), 'layout', { nativeEvent: { layout } });
  await screen.findByLabelText(/^Document page/);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('mask-drag'), [
      { state: State.BEGAN, x: 116, y: 166 },
      { state: State.ACTIVE, x: 216, y: 216 },
      { state: State.END, x: 216, y: 216 },
    ]),
  );
}

describe('a new upload', () => {
  test('is saved with the expiry date that was read from it', async () => {
    const { api, getCurrentRoute } = await renderDocument('insurance', { suggestedExpiresOn: '2028-05-01' });
    await screen.findByText('Read from the document. Please check it.');
    await pressButton('Save');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
    expect(api.getRequests('POST /qual-docs')[0]?.body).toMatchObject({ fileKey: 'upload-1', expiresOn: '2028-05-01' });
  });

  test('can be saved as both registration and inspection', async () => {
    const { api, getCurrentRoute } = await renderDocument('inspection', { suggestedExpiresOn: '2028-05-01' });
    await fireEventAsync.press(await screen.findByRole('checkbox', { name: /It is also the registration/ }));
    await pressButton('Save');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
    expect(api.getRequests('POST /qual-docs')[0]?.body).toMatchObject({ isRegistrationAndInspection: true });
  });

  test('asks for confirmation before it is discarded', async () => {
    await renderDocument('registration');
    await screen.findByText('ID number hidden');
    await pressButton('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('deletes a saved document after a confirmation', async () => {
  const { api, getCurrentRoute } = await renderDocument('insurance', { fileKey: 'insurance-file' });
  api.setStub('DELETE /qual-docs/insurance-1', undefined);
  await pressButton('Delete document');
  await pressButton('Delete');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
  expect(api.getRequests('DELETE /qual-docs/insurance-1')).toHaveLength(1);
});

describe('a file that needs review', () => {
  test('opens in the editor with its deadline', async () => {
    await renderDocument('insurance', UNREADABLE_FILE);
    expect(await screen.findByText(/Hide the number by 27 May 09:00/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hide number' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'No number' })).toBeNull();
  });

  test('shows the masked result after the drawn box is applied', async () => {
    const { api } = await renderDocument('insurance', UNREADABLE_FILE);
    api.setStub('POST /files/upload-1/masks', createUploadResult());
    await drawBox();
    api.setStub('GET /files/upload-1/metadata', createUploadResult());
    await pressButton('Hide number');

    expect(await screen.findByText('ID number hidden')).toBeOnTheScreen();
    expect(api.getRequests('POST /files/upload-1/masks')[0]?.body).toEqual({
      boxes: [{ pageIndex: 0, x: 0.25, y: 0.25, width: 0.25, height: 0.25 }],
    });
  });

  test('asks about an unreadable page that has no box', async () => {
    const { api } = await renderDocument('insurance', {
      ...UNREADABLE_FILE,
      pages: [UNREADABLE_PAGE, UNREADABLE_PAGE],
    });
    await drawBox();
    await pressButton('Hide number');
    await pressButton('Check the page');
    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
    expect(api.getRequests('POST /files/upload-1/masks')).toEqual([]);
  });

  test('accepts the statement that it shows no number when the server allows it', async () => {
    const allowedActions: UploadResult['allowedActions'] = ['addMasks', 'confirmNoNumber'];
    const { api } = await renderDocument('insurance', { ...UNREADABLE_FILE, allowedActions });
    const reviewedFile = createUploadResult({ maskStatus: 'notApplicable' });
    await pressButton('No number');
    api.setStub('POST /files/upload-1/no-number-statement', reviewedFile);
    api.setStub('GET /files/upload-1/metadata', reviewedFile);
    await pressButton('It shows none');
    expect(await screen.findByText('No ID number found')).toBeOnTheScreen();
  });
});
