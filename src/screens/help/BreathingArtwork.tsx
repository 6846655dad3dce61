import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Kind } from '../../domain/enums';
import { useI18n } from '../../i18n/I18nContext';
import { Text } from '../../ui/Text';
import { MAX_FONT_SCALE } from '../../ui/theme/fontScale';
import { radius, useColors } from '../../ui/theme/theme';

// The cards advise breathing out for longer than breathing in.
const INHALE_DURATION_MS = 4000;
const EXHALE_DURATION_MS = 6000;
const CYCLE_DURATION_MS = INHALE_DURATION_MS + EXHALE_DURATION_MS;
const CUE_FADE_DURATION_MS = 400;

/** Outermost first. A ring has `diameter` after inhaling and `minScale` of it after exhaling. */
const RINGS = [
  { diameter: 400, minScale: 0.6, opacity: 0.18 },
  { diameter: 316, minScale: 0.66, opacity: 0.24 },
  { diameter: 240, minScale: 0.74, opacity: 0.34 },
  { diameter: 176, minScale: 0.84, opacity: 0.85 },
];

const FAR_HILLS_PATH = 'M0 14C50-8 96 34 170 36S300-6 350 8V60H0Z';
const NEAR_HILLS_PATH = 'M0 40C60 20 110 52 190 50S310 26 350 34V60H0Z';

interface CycleProps {
  /** The time since the current inhalation began. */
  elapsedMs: SharedValue<number>;
}

function Ring({
  elapsedMs,
  diameter,
  minScale,
  opacity,
}: CycleProps & (typeof RINGS)[number]): ReactElement {
  const { surface: backgroundColor } = useColors();
  const scaleStyle = useAnimatedStyle(() => {
    const expansion = interpolate(
      elapsedMs.get(),
      [0, INHALE_DURATION_MS, CYCLE_DURATION_MS],
      [0, 1, 0],
    );
    const scale = interpolate(Easing.inOut(Easing.sin)(expansion), [0, 1], [minScale, 1]);
    return { transform: [{ scale }] };
  });
  return (
    <Animated.View
      style={[
        styles.ring,
        { width: diameter, height: diameter, backgroundColor, opacity },
        scaleStyle,
      ]}
    />
  );
}

function CueText({ text }: { text: string }): ReactElement {
  return (
    <Text variant="quote" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE.heading}>
      {text}
    </Text>
  );
}

interface TimedCueProps extends CycleProps {
  text: string;
  startMs: number;
  endMs: number;
}

function TimedCue({ elapsedMs, text, startMs, endMs }: TimedCueProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      elapsedMs.get(),
      [startMs, startMs + CUE_FADE_DURATION_MS, endMs - CUE_FADE_DURATION_MS, endMs],
      [0, 1, 1, 0],
      'clamp',
    ),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.centered, fadeStyle]}>
      <CueText text={text} />
    </Animated.View>
  );
}

/** A sun whose rings swell and recede at a slow breathing pace. Static with reduced motion. */
export function BreathingArtwork({ tint }: { tint: Kind }): ReactElement {
  const { t } = useI18n();
  const { fill, accent } = useColors()[tint];
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useSharedValue(isMotionReduced ? INHALE_DURATION_MS : 0);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const timing = { duration: CYCLE_DURATION_MS, easing: Easing.linear };
    elapsedMs.set(withRepeat(withTiming(CYCLE_DURATION_MS, timing), -1));
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, isMotionReduced]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('help.breathing.static')}
      style={[StyleSheet.absoluteFill, styles.centered, styles.frame, { backgroundColor: fill }]}
    >
      {RINGS.map((ring) => (
        <Ring key={ring.diameter} elapsedMs={elapsedMs} {...ring} />
      ))}
      <View style={styles.hills}>
        <Svg width="100%" height="100%" viewBox="0 0 350 60" preserveAspectRatio="none">
          <Path d={FAR_HILLS_PATH} fill={fill} />
          <Path d={FAR_HILLS_PATH} fill={accent} opacity={0.4} />
          <Path d={NEAR_HILLS_PATH} fill={accent} opacity={0.7} />
        </Svg>
      </View>
      {isMotionReduced ? (
        <CueText text={t('help.breathing.static')} />
      ) : (
        <>
          <TimedCue
            elapsedMs={elapsedMs}
            text={t('help.breathing.inhale')}
            startMs={0}
            endMs={INHALE_DURATION_MS}
          />
          <TimedCue
            elapsedMs={elapsedMs}
            text={t('help.breathing.exhale')}
            startMs={INHALE_DURATION_MS}
            endMs={CYCLE_DURATION_MS}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radius.pill },
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '26%' },
});
