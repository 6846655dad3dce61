import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useI18n } from '../../i18n/I18nContext';
import { screenStyles } from '../../ui/Screen';

interface PagerProps {
  pages: readonly ComponentType[];
  pageIndex: number;
  onPageChange(pageIndex: number): void;
}

const ACTIVATION_DISTANCE = 8;
const PAGE_TURN_DISTANCE = 50;

/** Swipeable pages. A paging ScrollView's right-to-left offsets differ between iOS and Android. */
export function Pager({ pages, pageIndex, onPageChange }: PagerProps): ReactElement {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const forwardSign = useI18n().direction === 'rtl' ? 1 : -1;
  const lastIndex = pages.length - 1;
  const position = useSharedValue(pageIndex);

  useEffect(() => position.set(withTiming(pageIndex)), [pageIndex, position]);

  const swipeGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(clamp(pageIndex + (translationX * forwardSign) / width, 0, lastIndex));
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      const step = Math.abs(translationX) > PAGE_TURN_DISTANCE ? Math.sign(translationX) : 0;
      const nextIndex = clamp(pageIndex + step * forwardSign, 0, lastIndex);
      position.set(withTiming(nextIndex));
      scheduleOnRN(onPageChange, nextIndex);
    },
  });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width * forwardSign }],
  }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Animated.View style={[styles.track, { width: width * pages.length }, trackStyle]}>
          {pages.map((Page, index) => (
            <View key={index} aria-hidden={index !== pageIndex} style={{ width }}>
              <ScrollView alwaysBounceVertical={false} contentContainerStyle={screenStyles.content}>
                <Page />
              </ScrollView>
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
});
