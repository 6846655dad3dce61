export function HelpMemoryScreen(): null {
  return null;
}
