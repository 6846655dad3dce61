import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { screenStyles } from '../../ui/Screen';

/** Returns the width of a card in a `Screen`. Unlike `onLayout`, it is known at the first render. */
export function useCardWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { maxWidth, paddingHorizontal } = screenStyles.column;
  return Math.min(width - 2 * Math.max(left, right), maxWidth) - 2 * paddingHorizontal;
}
