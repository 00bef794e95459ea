import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

export function MusicArtwork(): ReactElement {
  return (
    <>
      <Ellipse cx="195" cy="205" rx="46" ry="7" fill="#10302A" opacity=".18" />
      <G transform="translate(186 158) rotate(22)">
        <Path
          d="M0-48C24-48 30-30 24-14 44 0 44 46 0 46S-44 0-24-14C-30-30-24-48 0-48Z"
          fill="#F5A14E"
          stroke="#D97F2E"
          strokeWidth="4"
        />
        <Rect x="-6" y="-96" width="12" height="84" fill="#7A5540" />
        <Rect x="-10" y="-114" width="20" height="24" rx="5" fill="#2B2D52" />
        <Circle cy="-6" r="12" fill="#2B2D52" stroke="#FFE5A0" strokeWidth="3" />
        <Rect x="-14" y="20" width="28" height="7" rx="3" fill="#7A5540" />
        <Path d="M-3-98V22M0-98V22M3-98V22" stroke="#FFF8EE" strokeWidth=".8" />
      </G>
      <G fill="#E8638B">
        <Circle cx="138" cy="112" r="7" />
        <Circle cx="160" cy="106" r="7" />
        <Path d="M141 112V82l26-7v31h-4V85l-18 5v22Z" />
      </G>
      <G fill="#fff">
        <Circle cx="244" cy="146" r="7" />
        <Path d="M247 146v-32q4 8 15 11l-2 7-9-4v18Z" />
      </G>
    </>
  );
}
