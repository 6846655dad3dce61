export function CareItemFormScreen(): null {
  return null;
}
