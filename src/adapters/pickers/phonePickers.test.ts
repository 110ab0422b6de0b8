import { moveFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { phoneDocumentPicker } from './phoneDocumentPicker';
import { phoneImagePicker } from './phoneImagePicker';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('@dev/jest/fileSystemMock'));
jest.mock('@react-native-documents/picker', () => jest.requireActual('@dev/jest/documentPickerMock'));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const CACHE_URI = expect.stringMatching(/^file:\/\/\/app\/cache\/files\//);

describe('document picker', () => {
  const DOCUMENT = { uri: 'content://documents/7', name: '보험.pdf', type: 'application/pdf' };

  test('returns a cached copy instead of the content URI', async () => {
    jest.mocked(pick).mockResolvedValue([DOCUMENT]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'success', localUri: 'file:///tmp/%EB%B3%B4%ED%97%98.pdf' }]);

    const result = await phoneDocumentPicker.pickDocument('imageOrPdf');

    expect(result).toEqual({
      status: 'picked',
      file: { uri: CACHE_URI, name: '보험.pdf', mimeType: 'application/pdf' },
    });
    expect(moveFile).toHaveBeenLastCalledWith('/tmp/보험.pdf', expect.any(String));
  });

  test('reports a closed dialog as cancelled', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await phoneDocumentPicker.pickDocument('image')).toEqual({ status: 'cancelled' });
  });

  test('rejects when the copy fails', async () => {
    jest.mocked(pick).mockResolvedValue([DOCUMENT]);
    jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', copyError: 'no access' }]);

    await expect(phoneDocumentPicker.pickDocument('image')).rejects.toThrow('no access');
  });
});

describe('image picker', () => {
  test('returns the photo in the cache', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [{ uri: 'file:///tmp/a.png', fileName: 'a.png', type: 'image/png' }] });

    expect(await phoneImagePicker.pickImage()).toEqual({
      status: 'picked',
      file: { uri: CACHE_URI, name: 'a.png', mimeType: 'image/png' },
    });
  });

  test.each([
    ['cancelled', { didCancel: true }],
    ['denied', { errorCode: 'permission' }],
  ])('reports %s as a result', async (status, response) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(response);

    expect(await phoneImagePicker.pickImage()).toEqual({ status });
  });

  test('rejects on any other error', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others', errorMessage: 'unreadable' });

    await expect(phoneImagePicker.pickImage()).rejects.toThrow('unreadable');
  });
});
