export function ThisWeekCard(): null {
  return null;
}
