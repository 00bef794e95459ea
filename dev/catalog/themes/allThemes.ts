import { ARTS_THEMES } from './artsThemes';
import { RECREATION_THEMES } from './recreationThemes';
import { SCIENCE_THEMES } from './scienceThemes';
import { SPORTS_THEMES } from './sportsThemes';

export const ALL_THEMES = [
  ...SPORTS_THEMES,
  ...SCIENCE_THEMES,
  ...ARTS_THEMES,
  ...RECREATION_THEMES,
];
