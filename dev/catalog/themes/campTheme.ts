import type { Activity } from '@sunweeks/domain/camp';

/** A subject that camps teach, with the vocabulary and limits that suit it. */
export interface CampTheme {
  activities: Activity[];
  /** The youngest and oldest age that any camp of this theme takes. */
  ageLimits: [number, number];
  /** Multiplies the typical price; 1 by default. */
  priceFactor?: number;
  /** Each follows the venue's name in the name of a day camp. */
  dayTitles: string[];
  /** Absent when the theme is never offered overnight. */
  overnightTitles?: string[];
  /** Each can open a description. */
  summaries: string[];
}
