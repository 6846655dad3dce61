import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
import type { Kind } from '../../domain/enums';
import { useI18n } from '../../i18n/I18nContext';
import { Text } from '../../ui/Text';
import { MAX_FONT_SCALE } from '../../ui/theme/fontScale';
import { radius } from '../../ui/theme/theme';
import tokens from '../../ui/theme/tokens.json';
import { SunriseScene } from './SunriseScene';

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
  { diameter: 176, minScale: 0.84, opacity: 1 },
];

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
      style={[styles.ring, { width: diameter, height: diameter, opacity }, scaleStyle]}
    />
  );
}

function CueText({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="quote"
      align="center"
      color={tokens.light.text}
      maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
    >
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

/** Rings that scale up and down once per `CYCLE_DURATION_MS`. Static with reduced motion. */
export function BreathingArtwork({ tint }: { tint: Kind }): ReactElement {
  const { t } = useI18n();
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useSharedValue(isMotionReduced ? INHALE_DURATION_MS : 0);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const timing = { duration: CYCLE_DURATION_MS, easing: Easing.linear };
    elapsedMs.set(withRepeat(withTiming(CYCLE_DURATION_MS, timing), -1));
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, isMotionReduced]);

  return (
    <SunriseScene tint={tint} label={t('help.breathing.static')}>
      {RINGS.map((ring) => (
        <Ring key={ring.diameter} elapsedMs={elapsedMs} {...ring} />
      ))}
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
    </SunriseScene>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radius.pill, backgroundColor: '#FFFBF0' },
});
