import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Sparkle } from './shapes';

export function StemArtwork(): ReactElement {
  return (
    <>
      <G transform="translate(199 116) rotate(16)">
        <Path d="M-14 44Q-16 72 0 92 16 72 14 44Z" fill="#FF9F5A" />
        <Path d="M-7 44Q-8 62 0 74 8 62 7 44Z" fill="#FFE5A0" />
        <Path d="M-22 4Q-46 22-42 54L-18 38ZM22 4Q46 22 42 54L18 38Z" fill="#E8638B" />
        <Path d="M0-72Q40-28 19 44H-19Q-40-28 0-72Z" fill="#fff" />
        <Path d="M0-72Q40-28 19 44H8Q24-24 0-72Z" fill="#DDE3F5" />
        <Path d="M0-72Q14-57 20-39H-20Q-14-57 0-72Z" fill="#E8638B" />
        <Circle cy="-10" r="12" fill="#A5DBFF" stroke="#5B7FE5" strokeWidth="5" />
        <Rect x="-17" y="39" width="34" height="9" rx="3" fill="#2B2D52" />
      </G>
      <Path
        d="M126 212a13 13 0 0 1 10-22 17 17 0 0 1 29-4 16 16 0 0 1 28 3 14 14 0 0 1 23 7 9 9 0 0 1 4 16Z"
        fill="#fff"
      />
      <Sparkle x={142} y={104} scale={1} color="#fff" />
      <Sparkle x={256} y={128} scale={0.8} color="#fff" />
    </>
  );
}
