export function WeeklyReviewScreen(): null {
  return null;
}
