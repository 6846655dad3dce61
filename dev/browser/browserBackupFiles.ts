import type { BackupFiles } from '../../src/services/BackupFiles';

function showFileInput(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const browserBackupFiles: BackupFiles = {
  async saveFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },
  async pickFile(maxByteCount) {
    const file = await showFileInput();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', text: await file.text() };
  },
};
