import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export function ReconnectScene(): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2="0" y2="1">
          <Stop offset="0" stopColor="#F0A99B" />
          <Stop offset="0.8" stopColor="#FCE0C8" />
        </LinearGradient>
      </Defs>
      <Rect width="350" height="190" fill={`url(#${gradientId})`} />
      <Circle cx="175" cy="92" r="72" fill="#FFF3E4" opacity="0.28" />
      <Circle cx="175" cy="92" r="52" fill="#FFF3E4" />
      <Path d="M0 146c44-22 86-6 130 6s84 4 124-10 70-10 96-2v50H0Z" fill="#E39485" />
      <Path d="M0 170c60-16 110 6 180 4s110-22 170-12v28H0Z" fill="#C4675D" />
      <Path d="M0 102q175 36 350 0" fill="none" stroke="#6F2A29" strokeWidth="1.6" />
      <G fill="#6F2A29">
        <Path d="M172 88l-5-2c-1-5-5-8-9-8-6 0-9 5-10 10-2 9-10 18-22 28l3 3 14-8c12 6 24-3 24-16v-4Z" />
        <Path d="M152 111h1.5v9H152ZM157 111h1.5v9H157Z" />
      </G>
      <G fill="#A13F38">
        <Path d="M179 91l5-2c1-5 4-7 8-7 6 0 9 4 10 9 2 8 9 16 21 25l-3 3-13-7c-11 5-23-3-23-14v-4Z" />
        <Path d="M192 112h1.5v8H192ZM197 112h1.5v8H197Z" />
      </G>
      <G fill="#FFF3E4">
        <Circle cx="161" cy="86" r="1.3" />
        <Circle cx="190" cy="89" r="1.3" />
        <Rect x="20" y="44" width="58" height="8" rx="4" opacity="0.5" />
        <Rect x="42" y="57" width="40" height="8" rx="4" opacity="0.35" />
        <Rect x="266" y="32" width="52" height="8" rx="4" opacity="0.45" />
      </G>
    </>
  );
}
