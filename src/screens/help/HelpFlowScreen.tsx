export function HelpFlowScreen(): null {
  return null;
}
