import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { BackupFiles, PickFileResult } from '../services/BackupFiles';

const EXPORT_DIRECTORY_NAME = 'backup-export';
/** `keepLocalCopy` writes each copy to a new cache subdirectory whose name is a UUID. */
const IMPORT_DIRECTORY_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

async function deleteTemporaryCopies(): Promise<void> {
  const cacheDirectory = BlobUtil.fs.dirs.CacheDir;
  const directoryNames = (await BlobUtil.fs.ls(cacheDirectory)).filter(
    (name) => name === EXPORT_DIRECTORY_NAME || IMPORT_DIRECTORY_PATTERN.test(name),
  );
  await Promise.all(directoryNames.map((name) => BlobUtil.fs.unlink(`${cacheDirectory}/${name}`)));
}

async function saveFile(fileName: string, text: string): Promise<'saved' | 'cancelled'> {
  // iOS ignores the `fileName` option and uses the source file's name.
  const temporaryPath = `${BlobUtil.fs.dirs.CacheDir}/${EXPORT_DIRECTORY_NAME}/${fileName}`;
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
  }
}

async function readPickedFile(
  file: DocumentPickerResponse,
  maxByteCount: number,
): Promise<PickFileResult> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // On Android, the library reports the copy of an empty file as an error.
    if (file.size === 0) return { status: 'picked', text: '' };
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }

  const temporaryPath = toFilePath(copy.localUri);
  const { size } = await BlobUtil.fs.stat(temporaryPath);
  if (size > maxByteCount) return { status: 'tooLarge' };
  // On iOS, `readFile` resolves without a value if the content is not valid UTF-8.
  return { status: 'picked', text: (await BlobUtil.fs.readFile(temporaryPath, 'utf8')) ?? '' };
}

async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  try {
    // Providers report JSON under several MIME types, so the picker offers all files.
    const [file] = await pick();
    // iOS has already made a copy, which must be moved to the cache directory to be deleted.
    if (Platform.OS === 'android' && file.size !== null && file.size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    return await readPickedFile(file, maxByteCount);
  } catch (error) {
    if (isCancellation(error)) return { status: 'cancelled' };
    throw error;
  }
}

/** Deletes temporary copies after each operation, and at once those of a terminated process. */
export function createBackupFiles(logError: (error: unknown) => void): BackupFiles {
  const cleanUpCache = (): Promise<void> => deleteTemporaryCopies().catch(logError);

  void cleanUpCache();
  return {
    saveFile: (fileName, text) => saveFile(fileName, text).finally(cleanUpCache),
    pickFile: (maxByteCount) => pickFile(maxByteCount).finally(cleanUpCache),
  };
}
