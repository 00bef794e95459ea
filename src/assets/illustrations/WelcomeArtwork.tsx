import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { KiteArtwork } from './KiteArtwork';
import { MusicArtwork } from './MusicArtwork';
import { OutdoorArtwork } from './OutdoorArtwork';

export function WelcomeArtwork(): ReactElement {
  return (
    <>
      <G transform="translate(28 14) scale(0.5)">
        <KiteArtwork />
      </G>
      <OutdoorArtwork />
      <G transform="translate(196 142) scale(0.38)">
        <MusicArtwork />
      </G>
    </>
  );
}
