import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

export function TheaterArtwork(): ReactElement {
  return (
    <>
      <Ellipse cx="195" cy="205" rx="72" ry="7" fill="#10302A" opacity=".18" />
      <Rect x="134" y="88" width="122" height="104" fill="#2B2D52" />
      <Path d="M186 96h18l24 94h-66Z" fill="#FFE5A0" opacity=".35" />
      <Path
        d="M195 130l7 15 16 2-12 11 3 16-14-8-14 8 3-16-12-11 16-2Z"
        fill="#FFD166"
        stroke="#FFD166"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Path
        d="M132 88H180Q176 132 148 152 158 170 156 190H132ZM258 88H210Q214 132 242 152 232 170 234 190H258Z"
        fill="#D04876"
      />
      <Path d="M132 152h17M241 152h17" stroke="#FFD166" strokeWidth="5" />
      <Path
        d="M128 86q0-8 8-8h118q8 0 8 8v10q-17 18-33.5 0-17 18-33.5 0-17 18-33.5 0-17 18-33.5 0Z"
        fill="#E8638B"
      />
      <Rect x="124" y="188" width="142" height="16" rx="5" fill="#B57B52" />
    </>
  );
}
