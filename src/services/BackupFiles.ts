export type PickFileResult =
  { status: 'picked'; text: string } | { status: 'tooLarge' } | { status: 'cancelled' };

/** The system's save and open dialogs. Both reject on an I/O failure and leave no temporary copy. */
export interface BackupFiles {
  saveFile(fileName: string, text: string): Promise<'saved' | 'cancelled'>;
  /** Reads the picked file as UTF-8. A file over `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickFileResult>;
}
