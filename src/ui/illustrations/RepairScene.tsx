import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { SceneProps } from './SceneProps';

export function RepairScene({ isNarrow }: SceneProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2="0" y2="1">
          <Stop offset="0" stopColor="#9E94D0" />
          <Stop offset="0.75" stopColor="#F3DCDD" />
        </LinearGradient>
      </Defs>
      <Rect width="350" height="190" fill={`url(#${gradientId})`} />
      <G fill="#FFF8EC">
        <Path
          transform={isNarrow ? 'translate(-66 4)' : undefined}
          d="M268 24a19 19 0 1 0 17 28 16 16 0 0 1-17-28Z"
        />
        <Circle cx="62" cy="32" r="1.5" />
        <Circle cx="110" cy="52" r="1.1" />
        <Circle cx="176" cy="24" r="1.3" />
        <Circle cx="318" cy="60" r="1.1" />
      </G>
      <Path d="M0 96c40-22 76 0 116 18s80 16 120 0 76-26 114-14v50H0Z" fill="#B3A7D8" />
      <Rect y="144" width="350" height="46" fill="#CFC5E8" />
      <Path d="M131 148a44 30 0 0 0 88 0h50q-94 84-188 0Z" fill="#B3A7D8" opacity="0.7" />
      <Path d="M64 128q111-60 222 0v20h-67a44 36 0 0 0-88 0H64Z" fill="#FFF8EC" />
      <Path
        d="M76 110q99-50 198 0M94 102v13M121 93v13M148 87v13M175 85v13M202 87v13M229 93v13M256 102v13"
        fill="none"
        stroke="#FFF8EC"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      <Path d="M0 108c36-8 70 0 88 20s20 42 40 62H0Z" fill="#7466B0" />
      <Path d="M350 106c-36-6-70 2-88 22s-20 42-40 62h128Z" fill="#6759A4" />
      <Path d="M0 150c34-4 60 14 78 40H0ZM350 152c-30-4-56 12-72 38h72Z" fill="#463A80" />
    </>
  );
}
