import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { backupFiles } from './backupFiles';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/app cache' },
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };

beforeEach(() => {
  jest.clearAllMocks();
  saveDocuments.mockResolvedValue([{ uri: 'content://saved', name: 'a.json', error: null }]);
  pick.mockResolvedValue([{ uri: 'content://picked', size: null }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app%20cache/import.json' },
  ]);
  BlobUtil.fs.stat.mockResolvedValue({ size: 2 });
  BlobUtil.fs.readFile.mockResolvedValue('{}');
});

test('passes a percent-encoded URI to the save dialog', async () => {
  await backupFiles.saveFile('a.json', '{}');

  expect(saveDocuments.mock.lastCall[0].sourceUris).toEqual(['file:///app%20cache/a.json']);
});

test('rejects when the save dialog resolves with an error', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://saved', name: null, error: 'No space' }]);

  await expect(backupFiles.saveFile('a.json', '{}')).rejects.toThrow('No space');
});

test('deletes the temporary file after a cancelled save', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  await expect(backupFiles.saveFile('a.json', '{}')).resolves.toBe('cancelled');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/app cache/a.json');
});

test('deletes the temporary copy after reading a picked file', async () => {
  await expect(backupFiles.pickFile(10)).resolves.toEqual({ status: 'picked', text: '{}' });
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/app cache/import.json');
});

test('does not read an oversized file whose provider reports no size', async () => {
  await expect(backupFiles.pickFile(1)).resolves.toEqual({ status: 'tooLarge' });
  expect(BlobUtil.fs.readFile).not.toHaveBeenCalled();
});

test('rejects when copying resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Not downloaded' }]);

  await expect(backupFiles.pickFile(10)).rejects.toThrow('Not downloaded');
});

test('reports a cancelled picker', async () => {
  pick.mockRejectedValue(CANCELLATION);

  await expect(backupFiles.pickFile(10)).resolves.toEqual({ status: 'cancelled' });
});
