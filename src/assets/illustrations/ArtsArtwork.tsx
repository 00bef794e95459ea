import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

export function ArtsArtwork(): ReactElement {
  return (
    <>
      <Ellipse cx="195" cy="205" rx="54" ry="7" fill="#10302A" opacity=".18" />
      <Path
        d="M188 66 158 204M202 66 232 204M195 70V196"
        stroke="#B57B52"
        strokeWidth="7"
        strokeLinecap="round"
      />
      <Rect x="146" y="82" width="98" height="80" rx="7" fill="#fff" />
      <Path
        d="M161 146a34 40 0 0 1 68 0"
        fill="none"
        stroke="#E8638B"
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Path
        d="M170 146a25 31 0 0 1 50 0"
        fill="none"
        stroke="#FFD166"
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Path
        d="M179 146a16 22 0 0 1 32 0"
        fill="none"
        stroke="#7C9EF5"
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Rect x="138" y="159" width="114" height="9" rx="4.5" fill="#94603E" />
      <Path d="M246 186 256 150" stroke="#FFD166" strokeWidth="5" strokeLinecap="round" />
      <Path d="M252 150q0-12 9-16 3 12-1 18Z" fill="#E8638B" />
      <Path d="M234 180h26l-3 26h-20Z" fill="#5B7FE5" />
    </>
  );
}
