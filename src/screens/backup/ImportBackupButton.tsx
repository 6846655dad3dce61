export function ImportBackupButton(): null {
  return null;
}
