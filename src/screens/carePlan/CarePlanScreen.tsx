export function CarePlanScreen(): null {
  return null;
}
