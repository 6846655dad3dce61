import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

interface DoubleTapGuardProps extends ViewProps {
  /** Identifies what the controls act on. A change starts the interval again. */
  contentKey?: string;
}

/** Ignores touches just after it appears, so the second tap of a double tap presses nothing new. */
export function DoubleTapGuard({
  contentKey = '',
  style,
  ...props
}: DoubleTapGuardProps): ReactElement {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <View
      collapsable={false}
      style={[style, enabledKey !== contentKey && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ disabled: { pointerEvents: 'none' } });
