import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { AcademicArtwork } from './AcademicArtwork';
import { ArtsArtwork } from './ArtsArtwork';
import { KiteArtwork } from './KiteArtwork';
import { Landscape, type TimeOfDay } from './Landscape';
import { MusicArtwork } from './MusicArtwork';
import { OutdoorArtwork } from './OutdoorArtwork';
import { SportsArtwork } from './SportsArtwork';
import { StemArtwork } from './StemArtwork';
import { TheaterArtwork } from './TheaterArtwork';
import { WelcomeArtwork } from './WelcomeArtwork';

const ARTWORK_COMPONENTS = {
  sports: SportsArtwork,
  arts: ArtsArtwork,
  STEM: StemArtwork,
  music: MusicArtwork,
  outdoor: OutdoorArtwork,
  academic: AcademicArtwork,
  theater: TheaterArtwork,
  other: KiteArtwork,
  welcome: WelcomeArtwork,
};

export type ArtworkName = keyof typeof ARTWORK_COMPONENTS;

interface IllustrationProps {
  artwork: ArtworkName;
  timeOfDay: TimeOfDay;
  /** Must give the view a size. The picture is cropped around its centre to fill it. */
  style: StyleProp<ViewStyle>;
}

export const Illustration = memo(function Illustration({
  artwork,
  timeOfDay,
  style,
}: IllustrationProps): ReactElement {
  const Artwork = ARTWORK_COMPONENTS[artwork];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 240"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Landscape timeOfDay={timeOfDay} />
        <Artwork />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
