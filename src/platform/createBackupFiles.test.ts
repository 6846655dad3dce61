import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { waitFor } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import { createBackupFiles } from './createBackupFiles';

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
    ls: jest.fn(),
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const IMPORT_DIRECTORY_NAME = 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F';

const logError = jest.fn();
let backupFiles;

beforeEach(() => {
  jest.clearAllMocks();
  saveDocuments.mockResolvedValue([{ uri: 'content://saved', name: 'a.json', error: null }]);
  pick.mockResolvedValue([{ uri: 'content://picked', size: null }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: `file:///app%20cache/${IMPORT_DIRECTORY_NAME}/import.json` },
  ]);
  BlobUtil.fs.stat.mockResolvedValue({ size: 2 });
  BlobUtil.fs.readFile.mockResolvedValue('{}');
  BlobUtil.fs.ls.mockResolvedValue([]);
  BlobUtil.fs.unlink.mockResolvedValue(undefined);
  backupFiles = createBackupFiles(logError);
});

test('passes a percent-encoded URI to the save dialog', async () => {
  await backupFiles.saveFile('a.json', '{}');

  expect(saveDocuments.mock.lastCall[0].sourceUris).toEqual([
    'file:///app%20cache/backup-export/a.json',
  ]);
});

test('rejects when the save dialog resolves with an error', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://saved', name: null, error: 'No space' }]);

  await expect(backupFiles.saveFile('a.json', '{}')).rejects.toThrow('No space');
});

test('deletes the temporary file after a cancelled save', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);
  BlobUtil.fs.ls.mockResolvedValue(['backup-export']);

  await expect(backupFiles.saveFile('a.json', '{}')).resolves.toBe('cancelled');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/app cache/backup-export');
});

test('deletes the temporary copy after reading a picked file', async () => {
  BlobUtil.fs.ls.mockResolvedValue([IMPORT_DIRECTORY_NAME]);

  await expect(backupFiles.pickFile(10)).resolves.toEqual({ status: 'picked', text: '{}' });
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(`/app cache/${IMPORT_DIRECTORY_NAME}`);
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

test('at launch, deletes only the copies that a terminated process left in the cache', async () => {
  BlobUtil.fs.ls.mockResolvedValue(['backup-export', 'http-cache', IMPORT_DIRECTORY_NAME]);

  createBackupFiles(logError);

  await waitFor(() =>
    expect(BlobUtil.fs.unlink.mock.calls).toEqual([
      ['/app cache/backup-export'],
      [`/app cache/${IMPORT_DIRECTORY_NAME}`],
    ]),
  );
});

test('a failed deletion is logged and does not fail a completed save', async () => {
  const error = new Error('Failed to delete');
  BlobUtil.fs.ls.mockResolvedValue(['backup-export']);
  BlobUtil.fs.unlink.mockRejectedValue(error);

  await expect(backupFiles.saveFile('a.json', '{}')).resolves.toBe('saved');
  expect(logError).toHaveBeenCalledWith(error);
});

test('returns empty text for an empty file, which Android cannot copy', async () => {
  pick.mockResolvedValue([{ uri: 'content://picked', size: 0 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);

  await expect(backupFiles.pickFile(10)).resolves.toEqual({ status: 'picked', text: '' });
});

test('returns empty text for a file that iOS cannot decode as UTF-8', async () => {
  BlobUtil.fs.readFile.mockResolvedValue(undefined);

  await expect(backupFiles.pickFile(10)).resolves.toEqual({ status: 'picked', text: '' });
});
