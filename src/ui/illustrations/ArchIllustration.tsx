import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import type { Kind } from '../../domain/enums';
import { SCENE_BY_KIND, useSceneOpacity } from './Illustration';

const ARCH_PATH = 'M88 87a87 87 0 0 1 174 0v87a16 16 0 0 1-16 16H104a16 16 0 0 1-16-16Z';

interface ArchIllustrationProps {
  kind: Kind;
  maxHeight: number;
}

/** A landscape in an arched frame. It takes the column's spare height, up to `maxHeight`. */
export function ArchIllustration({ kind, maxHeight }: ArchIllustrationProps): ReactElement {
  const Scene = SCENE_BY_KIND[kind];
  const clipId = useId();
  const opacity = useSceneOpacity();
  return (
    <View aria-hidden style={[styles.frame, { maxHeight, opacity }]}>
      <Svg width="100%" height="100%" viewBox="88 0 174 190" style={StyleSheet.absoluteFill}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={ARCH_PATH} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Scene isNarrow />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: 96, alignSelf: 'stretch' } });
