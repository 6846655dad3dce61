export function WeeklyReviewOfferRow(): null {
  return null;
}
