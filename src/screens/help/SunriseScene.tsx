import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { Kind } from '../../domain/enums';
import { useSceneOpacity } from '../../ui/illustrations/Illustration';
import { useColors } from '../../ui/theme/theme';
import tokens from '../../ui/theme/tokens.json';

const FAR_HILLS_PATH = 'M0 14C50-8 96 34 170 36S300-6 350 8V60H0Z';
const NEAR_HILLS_PATH = 'M0 40C60 20 110 52 190 50S310 26 350 34V60H0Z';

interface SunriseSceneProps {
  tint: Kind;
  /** Read by screen readers instead of `children`. */
  label: string;
  /** Centered in the sky, behind the hills. */
  children: ReactNode;
}

/** Fills its parent. Like every illustration, it has light colors and is dimmed in the dark theme. */
export function SunriseScene({ tint, label, children }: SunriseSceneProps): ReactElement {
  const gradientId = useId();
  const { background: backgroundColor } = useColors();
  const overlayOpacity = 1 - useSceneOpacity();
  const { fill, accent } = tokens.light[tint];
  return (
    <View accessible role="img" aria-label={label} style={[StyleSheet.absoluteFill, styles.scene]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x2="0" y2="1">
            <Stop offset="0" stopColor={accent} stopOpacity={0.3} />
            <Stop offset="0.8" stopColor={accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={fill} />
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {children}
      <View style={styles.hills}>
        <Svg width="100%" height="100%" viewBox="0 0 350 60" preserveAspectRatio="none">
          <Path d={FAR_HILLS_PATH} fill={fill} />
          <Path d={FAR_HILLS_PATH} fill={accent} opacity={0.4} />
          <Path d={NEAR_HILLS_PATH} fill={accent} opacity={0.7} />
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, { backgroundColor, opacity: overlayOpacity }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '26%' },
});
