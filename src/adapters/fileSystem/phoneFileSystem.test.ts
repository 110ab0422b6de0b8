import { copyFile, exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { phoneFileSystem } from './phoneFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('@dev/jest/fileSystemMock'));
jest.mock('@react-native-documents/picker', () => jest.requireActual('@dev/jest/documentPickerMock'));

const PHOTO = { uri: 'file:///app/cache/files/1/%ED%98%84%EC%9E%A5.jpg', name: '현장.jpg', mimeType: 'image/jpeg' };

beforeEach(() => jest.clearAllMocks());

function writeDownload(name) {
  return phoneFileSystem.writeCacheFile({ name, mimeType: 'application/pdf', bytes: Uint8Array.of(0, 255, 37).buffer });
}

test('writes a download as base64, under its own name', async () => {
  await writeDownload('계약서 1.pdf');

  expect(writeFile).toHaveBeenCalledWith(
    expect.stringMatching(/^\/app\/cache\/files\/.+\/계약서 1\.pdf$/),
    'AP8l',
    'base64',
  );
});

test('returns a percent-encoded file URI', async () => {
  const { uri } = await writeDownload('계약 1.pdf');

  expect(uri).toMatch(/^file:\/\/\/app\/cache\/files\/.+\/%EA%B3%84%EC%95%BD%201\.pdf$/);
});

test('gives each download of the same name a new URI', async () => {
  expect((await writeDownload('a.pdf')).uri).not.toBe((await writeDownload('a.pdf')).uri);
});

test('keeps a name with slashes inside its directory', async () => {
  expect((await writeDownload('../A/B 현장.pdf')).uri).toContain('/..-A-B%20');
});

test('shortens a long name and keeps its extension', async () => {
  const { uri } = await writeDownload(`${'가'.repeat(200)}.pdf`);

  expect(decodeURIComponent(uri).split('/').at(-1)).toBe(`${'가'.repeat(60)}.pdf`);
});

test('persists a photo by copying its decoded path out of the cache', async () => {
  await phoneFileSystem.persistFile(PHOTO);

  expect(copyFile).toHaveBeenCalledWith(
    '/app/cache/files/1/현장.jpg',
    expect.stringMatching(/^\/app\/documents\/files\//),
  );
});

test('finds a persisted photo after iOS has moved the app directory', async () => {
  const { uri } = await phoneFileSystem.resolvePersistedFile({ ...PHOTO, uri: 'file:///old/documents/files/x-a.jpg' });

  expect(uri).toBe('file:///app/documents/files/x-a.jpg');
});

test('deleting a missing file does nothing', async () => {
  jest.mocked(exists).mockResolvedValueOnce(false);

  await phoneFileSystem.deleteFile(PHOTO);

  expect(unlink).not.toHaveBeenCalled();
});

test('clearing the cache leaves persisted files', async () => {
  await phoneFileSystem.clearCache();

  expect(jest.mocked(unlink).mock.calls).toEqual([['/app/cache/files']]);
});

test('saves a copy instead of moving the file', async () => {
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: 'content://saved', name: PHOTO.name, error: null }]);

  expect(await phoneFileSystem.saveCopy(PHOTO)).toBe('saved');
  expect(saveDocuments).toHaveBeenCalledWith(expect.objectContaining({ sourceUris: [PHOTO.uri], copy: true }));
});

test('reports a closed save dialog as cancelled', async () => {
  jest.mocked(saveDocuments).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await phoneFileSystem.saveCopy(PHOTO)).toBe('cancelled');
});

test('rejects when the save result carries an error', async () => {
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: '', name: null, error: 'disk full' }]);

  await expect(phoneFileSystem.saveCopy(PHOTO)).rejects.toThrow('disk full');
});
