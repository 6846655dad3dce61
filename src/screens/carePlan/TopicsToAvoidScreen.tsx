export function TopicsToAvoidScreen(): null {
  return null;
}
