import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { Tree } from './shapes';

export function OutdoorArtwork(): ReactElement {
  return (
    <>
      <Ellipse cx="195" cy="205" rx="74" ry="7" fill="#10302A" opacity=".18" />
      <Tree x={250} y={184} scale={1.25} color="#2F8566" />
      <Path d="M192 100V70" stroke="#7A5540" strokeWidth="3" strokeLinecap="round" />
      <Path d="M193 70 216 78 193 86Z" fill="#FFD166" />
      <Path
        d="M192 96 260 202H124Z"
        fill="#E8638B"
        stroke="#E8638B"
        strokeWidth="5"
        strokeLinejoin="round"
      />
      <Path
        d="M192 96 260 202H192Z"
        fill="#D04876"
        stroke="#D04876"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Path d="M192 128Q198 176 220 204H164Q186 176 192 128Z" fill="#FFE5A0" />
      <Path
        d="M192 128Q186 176 164 204L154 186Q180 164 192 128ZM192 128Q198 176 220 204L230 186Q204 164 192 128Z"
        fill="#FFB5C5"
      />
    </>
  );
}
