import { ACTIVITIES, type Activity, type Camp } from '@sunweeks/domain/camp';
import { compareText } from '@sunweeks/domain/compareText';
import { groupBy, type NonEmptyArray } from '../collections';
import type { Field } from '../fields';
import { MAX_SESSION_COUNT } from '../limits';
import { getSessionKey, sortSessions } from '../sessionKeys';
import type { CampRow } from './readCampRow';
import type { CampLocation } from './readLocation';
import type { ListedSession } from './readSession';

export type CampFields = Omit<Camp, 'id' | 'active' | 'sessions'>;

type CampRows = NonEmptyArray<CampRow>;

/** Returns a row with the most frequent non-empty key, whatever the order of `rows`. */
function findMajorityRow(rows: CampRows, getKey: (row: CampRow) => string): CampRow {
  const [majorityGroup] = [...groupBy(rows, getKey)]
    .filter(([key]) => key !== '')
    .sort(
      ([leftKey, leftRows], [rightKey, rightRows]) =>
        rightRows.length - leftRows.length || compareText(leftKey, rightKey),
    )
    .map(([, group]) => group);
  return (majorityGroup ?? rows)[0];
}

/** Returns the row that supplies `field` to the camp, and warns on each row that disagrees. */
function selectSourceRow(rows: CampRows, field: Field, getKey: (row: CampRow) => string): CampRow {
  const sourceRow = findMajorityRow(rows, getKey);
  const sourceKey = getKey(sourceRow).toLowerCase();
  for (const row of rows) {
    const key = getKey(row).toLowerCase();
    if (key !== '' && key !== sourceKey) {
      const { rowNumber } = sourceRow.reader.row;
      row.reader.addWarning(field, `differs from row ${rowNumber} of the same camp, which is used`);
    }
  }
  return sourceRow;
}

/** Returns the union of the rows' activities. The first, which is the cover, is the majority's. */
function mergeActivities(rows: CampRows): Activity[] {
  const activities = new Set([
    ...findMajorityRow(rows, row => row.activities.join()).activities,
    ...ACTIVITIES.filter(activity => rows.some(row => row.activities.includes(activity))),
  ]);
  const specificActivities = [...activities].filter(activity => activity !== 'other');
  return activities.has('other') || activities.size === 0
    ? [...specificActivities, 'other']
    : specificActivities;
}

function mergeLocation(rows: CampRows): CampLocation {
  const [exactRow, ...otherExactRows] = rows.filter(row => !row.location.is_location_approximate);
  return selectSourceRow(
    exactRow ? [exactRow, ...otherExactRows] : rows,
    exactRow ? 'lat' : 'town',
    ({ location: { lat, lng, town, state, zip } }) => `${lat} ${lng} ${town} ${state} ${zip}`,
  ).location;
}

export function mergeCampFields(rows: CampRows): CampFields {
  const { ageRange } = selectSourceRow(
    rows,
    rows[0].reader.hasColumn('ages') ? 'ages' : 'min_age',
    row => `${row.ageRange.min_age} ${row.ageRange.max_age}`,
  );
  return {
    name: selectSourceRow(rows, 'name', row => row.name).name,
    operator_type: rows[0].operatorType,
    format: rows[0].format,
    activities: mergeActivities(rows),
    address: selectSourceRow(rows, 'address', row => row.address).address,
    description: selectSourceRow(rows, 'description', row => row.description).description,
    website_url: findMajorityRow(rows, row => row.websiteUrl).websiteUrl || undefined,
    ...ageRange,
    ...mergeLocation(rows),
  };
}

/** Returns the distinct sessions. A link that is not the camp's `websiteUrl` is its session's. */
export function mergeSessions(rows: CampRow[], websiteUrl: string | undefined): ListedSession[] {
  const sessions = rows.flatMap(({ session, websiteUrl: rowUrl }) => {
    const isSessionLink = session && !session.register_url && rowUrl && rowUrl !== websiteUrl;
    return isSessionLink ? { ...session, register_url: rowUrl } : (session ?? []);
  });
  return sortSessions(Array.from(groupBy(sessions, getSessionKey).values(), ([first]) => first));
}

/** Returns the reason why `rows` cannot form one camp, if there is one. */
export function findCampConflict(
  rows: CampRows,
  sessionCount: number,
): { field: Field; reason: string } | undefined {
  const reason = 'must be the same in all rows of a camp; use separate names or camp_id values';
  if (rows.some(row => row.format !== rows[0].format)) {
    return { field: 'format', reason };
  }
  if (rows.some(row => row.operatorType !== rows[0].operatorType)) {
    return { field: 'operator_type', reason };
  }
  if (sessionCount > MAX_SESSION_COUNT) {
    return {
      field: 'name',
      reason: `must have at most ${MAX_SESSION_COUNT} sessions; received ${sessionCount}`,
    };
  }
  return undefined;
}
