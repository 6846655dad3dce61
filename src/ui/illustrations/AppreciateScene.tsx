import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { SceneProps } from './SceneProps';

function Flowers(): ReactElement {
  return (
    <>
      <G fill="none" stroke="#6E4410" strokeWidth="2" strokeLinecap="round">
        <Path d="M286 190c0-34-2-58-8-84M304 190c0-24 3-44 10-62M268 190c-1-16-5-30-12-42" />
      </G>
      <Path
        d="M285 156c2-12 9-18 17-19 0 10-7 17-17 19ZM283 142c-10-1-16-7-18-16 10 1 16 7 18 16Z"
        fill="#6E4410"
      />
      <G fill="#FFFAEA">
        <Circle cx="278" cy="93" r="6.5" />
        <Circle cx="286.5" cy="99" r="6.5" />
        <Circle cx="283" cy="109" r="6.5" />
        <Circle cx="273" cy="109" r="6.5" />
        <Circle cx="269.5" cy="99" r="6.5" />
        <Circle cx="315" cy="119" r="5" />
        <Circle cx="321.5" cy="124" r="5" />
        <Circle cx="319" cy="131" r="5" />
        <Circle cx="311" cy="131" r="5" />
        <Circle cx="308.5" cy="124" r="5" />
        <Circle cx="255" cy="146" r="5" />
      </G>
      <G fill="#B9741C">
        <Circle cx="278" cy="102" r="4.5" />
        <Circle cx="315" cy="126" r="3.5" />
      </G>
    </>
  );
}

export function AppreciateScene({ isNarrow }: SceneProps): ReactElement {
  return (
    <>
      <Rect width="350" height="190" fill="#F6CF85" />
      <Circle cx="150" cy="122" r="150" fill="#F8D896" />
      <Circle cx="150" cy="122" r="112" fill="#FAE1AA" />
      <Circle cx="150" cy="122" r="78" fill="#FCEBC2" />
      <Circle cx="150" cy="122" r="46" fill="#FFFAEA" />
      <Path d="M0 112c50-16 96 14 150 16s110-34 200-22v84H0Z" fill="#E8AE52" />
      <Path d="M0 150c70-26 130 4 200-2s100-18 150-12v54H0Z" fill="#D18F35" />
      <Path d="M0 166c80 18 150 8 220-2s100-2 130 4v22H0Z" fill="#A86A1F" />
      {!isNarrow && <Flowers />}
    </>
  );
}
