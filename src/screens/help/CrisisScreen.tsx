export function CrisisScreen(): null {
  return null;
}
