import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useI18n } from '../i18n/I18nContext';
import { MOTION_DURATION_MS, radius, useColors } from './theme/theme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Draws the state of a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const endOffset = useI18n().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offset = isOn ? endOffset : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: MOTION_DURATION_MS / 2 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
