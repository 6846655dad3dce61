import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { BackupFiles, PickFileResult } from '../services/BackupFiles';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

async function saveFile(fileName: string, text: string): Promise<'saved' | 'cancelled'> {
  // iOS ignores the `fileName` option and uses the source file's name.
  const temporaryPath = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
  try {
    await BlobUtil.fs.writeFile(temporaryPath, text, 'utf8');
    const [{ error }] = await saveDocuments({
      sourceUris: [encodeURI(`file://${temporaryPath}`)],
      fileName,
      mimeType: 'application/json',
      copy: true,
    });
    if (error) throw new Error(`Saving ${fileName} failed: ${error}`);
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) return 'cancelled';
    throw error;
  } finally {
    await BlobUtil.fs.unlink(temporaryPath);
  }
}

async function readPickedFile(uri: string, maxByteCount: number): Promise<PickFileResult> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Copying the picked file failed: ${copy.copyError}`);

  const temporaryPath = toFilePath(copy.localUri);
  try {
    const { size } = await BlobUtil.fs.stat(temporaryPath);
    if (size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', text: await BlobUtil.fs.readFile(temporaryPath, 'utf8') };
  } finally {
    await BlobUtil.fs.unlink(temporaryPath);
  }
}

async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  try {
    // Providers report JSON under several MIME types, so the picker offers all files.
    const [{ uri, size }] = await pick();
    // iOS has already made a temporary copy, which `readPickedFile` moves and then deletes.
    if (Platform.OS === 'android' && size !== null && size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    return await readPickedFile(uri, maxByteCount);
  } catch (error) {
    if (isCancellation(error)) return { status: 'cancelled' };
    throw error;
  }
}

export const backupFiles: BackupFiles = { saveFile, pickFile };
