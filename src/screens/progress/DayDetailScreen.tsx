export function DayDetailScreen(): null {
  return null;
}
