import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { brandColors } from '../../theme';

const GARMENT_BARS = [
  { x: 43, height: 22, opacity: 0.62 },
  { x: 73, height: 31, opacity: 0.75 },
  { x: 103, height: 40, opacity: 0.88 },
  { x: 133, height: 49, opacity: 1 },
];

export function Logo({ size = 44 }) {
  const gradientId = useId();

  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={brandColors.gradientStart} />
          <Stop offset="1" stopColor={brandColors.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="200" height="200" rx="45" fill={`url(#${gradientId})`} />
      <G transform="translate(0 -3)">
        <Path
          d="M100 76 V70 C100 64 113 64 113 52 C113 37 88 36 87 51 M100 76 L45 105 H155Z"
          fill="none"
          stroke={brandColors.mark}
          strokeWidth="9"
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {GARMENT_BARS.map(bar => (
          <Rect key={bar.x} {...bar} y="116" width="24" rx="6" fill={brandColors.mark} />
        ))}
      </G>
    </Svg>
  );
}
