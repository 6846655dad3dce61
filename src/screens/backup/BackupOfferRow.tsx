export function BackupOfferRow(): null {
  return null;
}
