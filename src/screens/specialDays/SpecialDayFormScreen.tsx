export function SpecialDayFormScreen(): null {
  return null;
}
