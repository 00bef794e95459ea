import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { Sparkle } from './shapes';

export function KiteArtwork(): ReactElement {
  return (
    <>
      <Path
        d="M184 158Q200 180 172 186T150 214"
        fill="none"
        stroke="#fff"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <G transform="translate(198 104) rotate(14)">
        <Path d="M0-54 42-10H0Z" fill="#FFD166" />
        <Path d="M0-54-42-10H0Z" fill="#E8638B" />
        <Path d="M0 58 42-10H0Z" fill="#5B7FE5" />
        <Path d="M0 58-42-10H0Z" fill="#fff" />
      </G>
      <Path d="M177 170l22 12v-13l-21 14Z" fill="#E8638B" />
      <Path d="M146 186l16 18 5-12-24 7Z" fill="#FFD166" />
      <Sparkle x={140} y={128} scale={0.9} color="#fff" />
      <Sparkle x={250} y={142} scale={0.7} color="#fff" />
    </>
  );
}
