import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { SceneProps } from './SceneProps';

function PlantAndBooks(): ReactElement {
  return (
    <>
      <Path d="M286 126V70" stroke="#2F5530" strokeWidth="2" />
      <G fill="#4C7843">
        <Path d="M286 116c-16 0-26-9-28-22 15 0 26 8 28 22ZM286 92c14-1 23-10 24-23-14 1-23 9-24 23Z" />
      </G>
      <G fill="#2F5530">
        <Path d="M286 116c3-13 14-19 28-17-4 12-14 18-28 17ZM286 92c-13-2-20-10-20-22 12 2 19 10 20 22ZM286 72c-8-9-7-19 1-28 7 9 7 19-1 28Z" />
      </G>
      <Path d="M268 124h36l-5 30h-26Z" fill="#C97F57" />
      <Rect x="28" y="143" width="62" height="11" rx="2" fill="#4C7843" />
      <Rect x="35" y="133" width="52" height="10" rx="2" fill="#F8F6E4" />
      <Rect x="31" y="125" width="46" height="8" rx="2" fill="#C97F57" />
    </>
  );
}

export function CareScene({ isNarrow }: SceneProps): ReactElement {
  return (
    <>
      <Rect width="350" height="190" fill="#BCD4AC" />
      <Path d="M106 156V88a69 69 0 0 1 138 0v68Z" fill="#F8F6E4" />
      <Circle cx="208" cy="70" r="13" fill="#F3D68F" />
      <Path d="M106 126c30-20 56-4 80 0s40-6 58-12v42H106Z" fill="#DCE8C8" />
      <Rect y="154" width="350" height="36" fill="#6F9560" />
      <Rect y="154" width="350" height="7" fill="#88AB78" />
      <Path d="M190 121h5a10 10 0 0 1 0 20h-7" fill="none" stroke="#2F5530" strokeWidth="5" />
      <Path d="M146 112h46v26a16 16 0 0 1-16 16h-14a16 16 0 0 1-16-16Z" fill="#2F5530" />
      <Path
        d="M162 103c-7-9 6-14 0-25M176 103c-7-11 7-18 0-32"
        fill="none"
        stroke="#88AB78"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      {!isNarrow && <PlantAndBooks />}
    </>
  );
}
