import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { Kind } from '../../domain/enums';
import { useColors, useIsDark } from '../theme/theme';
import { AppreciateScene } from './AppreciateScene';
import { CareScene } from './CareScene';
import { ListenScene } from './ListenScene';
import { ReconnectScene } from './ReconnectScene';
import { RepairScene } from './RepairScene';
import type { SceneProps } from './SceneProps';

export const SCENE_BY_KIND: Record<Kind, (props: SceneProps) => ReactElement> = {
  listen: ListenScene,
  appreciate: AppreciateScene,
  reconnect: ReconnectScene,
  care: CareScene,
  repair: RepairScene,
};

/** Returns the opacity that dims the light artwork in the dark theme. */
export function useSceneOpacity(): number {
  return useIsDark() ? 0.8 : 1;
}

interface IllustrationProps {
  kind: Kind;
  /** Must give the size. The landscape is cropped to cover it. */
  style: StyleProp<ViewStyle>;
}

export const Illustration = memo(function Illustration({
  kind,
  style,
}: IllustrationProps): ReactElement {
  const Scene = SCENE_BY_KIND[kind];
  const { background: backgroundColor } = useColors();
  const opacity = useSceneOpacity();
  // The cup stands at the bottom of its scene.
  const alignment = kind === 'care' ? 'xMidYMax' : 'xMidYMid';
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      <View style={[StyleSheet.absoluteFill, { opacity }]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 350 190"
          preserveAspectRatio={`${alignment} slice`}
        >
          <Scene isNarrow={false} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
