export function SpecialDayHintRow(): null {
  return null;
}
