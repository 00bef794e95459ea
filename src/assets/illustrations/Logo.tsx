import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const RAY_ANGLES = [-72, -36, 0, 36, 72];

export function Logo({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset={0} stopColor="#F58BA5" />
          <Stop offset={1} stopColor="#C72C62" />
        </LinearGradient>
      </Defs>
      <Rect width="120" height="120" rx="27" fill={`url(#${gradientId})`} />
      <Path d="M36 68a24 24 0 0 1 48 0Z" fill="#FFD166" />
      {RAY_ANGLES.map(angle => (
        <Path
          key={angle}
          transform={`rotate(${angle} 60 68)`}
          d="M60 35V26"
          stroke="#FFE5A0"
          strokeWidth="6"
          strokeLinecap="round"
        />
      ))}
      <Rect x="20" y="76" width="17" height="17" rx="5" fill="#fff" />
      <Rect x="41" y="76" width="17" height="17" rx="5" fill="#fff" />
      <Rect x="62" y="76" width="17" height="17" rx="5" fill="#fff" opacity={0.45} />
      <Rect x="83" y="76" width="17" height="17" rx="5" fill="#fff" />
    </Svg>
  );
}
