import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getPrimaryActivity, type Camp } from '@sunweeks/domain/camp';
import { Illustration } from '../../assets/illustrations/Illustration';
import type { TimeOfDay } from '../../assets/illustrations/Landscape';

const DAY_CAMP_TIMES: TimeOfDay[] = ['morning', 'noon', 'sunset'];

interface CampCoverProps {
  camp: Camp;
  style: StyleProp<ViewStyle>;
}

/** Derives the background from the camp id, so that a camp has the same cover on every screen. */
function getTimeOfDay(camp: Camp): TimeOfDay {
  if (camp.format === 'overnight') {
    return 'night';
  }
  const checksum = [...camp.id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return DAY_CAMP_TIMES[checksum % DAY_CAMP_TIMES.length] ?? 'noon';
}

export function CampCover({ camp, style }: CampCoverProps): ReactElement {
  return (
    <Illustration artwork={getPrimaryActivity(camp)} timeOfDay={getTimeOfDay(camp)} style={style} />
  );
}
