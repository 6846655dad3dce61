import { useId, type ReactElement } from 'react';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export function ListenScene(): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2="0" y2="1">
          <Stop offset="0" stopColor="#A9D2DB" />
          <Stop offset="1" stopColor="#F6EBD9" />
        </LinearGradient>
      </Defs>
      <Rect width="350" height="116" fill={`url(#${gradientId})`} />
      <Circle cx="214" cy="66" r="38" fill="#FFFBF0" opacity="0.3" />
      <Circle cx="214" cy="66" r="24" fill="#FFFBF0" />
      <Path d="M0 70C28 46 56 48 86 72s58 38 104 43H0Z" fill="#7FB2BD" />
      <Path d="M350 62c-30-6-50 16-72 32s-40 19-62 21h134Z" fill="#8FBDC5" />
      <Path d="M0 94c36-14 70 8 126 21H0Z" fill="#3F8493" />
      <Path d="M350 92c-30-4-50 14-84 23h84Z" fill="#4F909D" />
      <Rect y="114" width="350" height="76" fill="#6BA9B6" />
      <G fill="none" stroke="#FFFBF0" strokeWidth="1.6">
        <Ellipse cx="214" cy="148" rx="16" ry="3.5" />
        <Ellipse cx="214" cy="149" rx="42" ry="10" opacity="0.75" />
        <Ellipse cx="214" cy="151" rx="76" ry="18" opacity="0.5" />
        <Ellipse cx="214" cy="154" rx="118" ry="28" opacity="0.28" />
      </G>
      <G fill="none" stroke="#1F5563" strokeLinecap="round">
        <Path
          d="M34 190c0-26-2-46-7-66M46 190c0-32 2-56 7-80M57 190c1-16 5-32 13-44M24 190c-1-14-5-26-12-36"
          strokeWidth="2"
        />
        <Path d="M28 128l-4-16M52 114l4-17" strokeWidth="6" />
      </G>
    </>
  );
}
