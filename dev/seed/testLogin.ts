import type { Camp } from '@sunweeks/domain/camp';
import { getDefaultSummer } from '@sunweeks/domain/summer';
import { getWeekStart, listWeeks } from '@sunweeks/domain/weeks';
import { listSampleCamps } from '../catalog/sampleCamps';
import type { AccountSeed, AssignmentSeed } from './seedAccount';

export const TEST_LOGIN = { email: 'parent@example.com', password: 'sunweeks' };

/** Returns a family whose summer is half planned from the sample camps, with one clash. */
export function buildTestAccountSeed(year: number): AccountSeed {
  const summer = getDefaultSummer(year);
  const weeks = listWeeks(summer);
  const sampleCamps = listSampleCamps(year);

  function getCamp(campName: string): Camp {
    const camp = sampleCamps.find(({ name }) => name === campName);
    if (camp === undefined) {
      throw new Error(`campName must name a sample camp; received "${campName}"`);
    }
    return camp;
  }

  function getAssignmentSeed(campName: string, weekIndex: number): AssignmentSeed {
    const camp = getCamp(campName);
    const weekStart = weeks[weekIndex]?.start_date;
    const session = camp.sessions.find(({ start_date }) => getWeekStart(start_date) === weekStart);
    if (session === undefined) {
      throw new Error(`"${campName}" has no session at weekIndex ${weekIndex}`);
    }
    return { camp, session };
  }

  return {
    ...TEST_LOGIN,
    location: { zip: '55401', lat: 44.9835, lng: -93.2683 },
    summer,
    savedCamps: [
      'Riverfront Rocket Lab',
      'North Loop Art Studio',
      'Garage Band Week',
      'Northern Lights Space Camp',
    ].map(getCamp),
    children: [
      {
        first_name: 'Ava',
        birth_year: year - 11,
        assignments: [
          getAssignmentSeed('North Loop Art Studio', 0),
          getAssignmentSeed('Riverfront Rocket Lab', 2),
          getAssignmentSeed('Code Cabin', 2),
          getAssignmentSeed('Young Stage Players', 4),
          getAssignmentSeed('Camp Birch Hollow', 5),
          getAssignmentSeed('Code Cabin', 8),
        ],
      },
      {
        first_name: 'Leo',
        birth_year: year - 7,
        assignments: [
          getAssignmentSeed('North Loop Art Studio', 0),
          getAssignmentSeed('Parkside Soccer Week', 1),
          getAssignmentSeed('Little Naturalists', 4),
          getAssignmentSeed('Parkside Soccer Week', 6),
        ],
      },
    ],
  };
}
