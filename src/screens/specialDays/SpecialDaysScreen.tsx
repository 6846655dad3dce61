export function SpecialDaysScreen(): null {
  return null;
}
