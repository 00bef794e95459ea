import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const PATCH_ANGLES = [0, 72, 144, 216, 288];

export function SportsArtwork(): ReactElement {
  return (
    <>
      <Ellipse cx="195" cy="205" rx="52" ry="7" fill="#10302A" opacity=".18" />
      <Rect x="146" y="66" width="5" height="134" rx="2.5" fill="#FFF8EE" />
      <Path d="M151 68 200 86 151 104Z" fill="#E8638B" />
      <G transform="translate(204 160) rotate(12)">
        <Circle r="45" fill="#fff" />
        <Path d="M32-32A45 45 0 1 1-32 32 52 52 0 0 0 32-32Z" fill="#DDE3F5" />
        <Path d="M0-17 16-5 10 14H-10L-16-5Z" fill="#2B2D52" />
        {PATCH_ANGLES.map(angle => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Path d="M0-17V-32" stroke="#2B2D52" strokeWidth="2.5" />
            <Path d="M0-31 14-42.7A45 45 0 0 0-14-42.7Z" fill="#2B2D52" />
          </G>
        ))}
      </G>
    </>
  );
}
