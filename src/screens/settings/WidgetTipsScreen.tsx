export function WidgetTipsScreen(): null {
  return null;
}
