// The reference implementation of search. It shares no code with server/ or domain/.

const EARTH_RADIUS_MILES = 3958.7559;
const MILLISECONDS_PER_DAY = 86_400_000;

function toUnitVector({ lat, lng }) {
  const [latitude, longitude] = [lat, lng].map(degrees => (degrees * Math.PI) / 180);
  const radius = Math.cos(latitude);
  return [radius * Math.cos(longitude), radius * Math.sin(longitude), Math.sin(latitude)];
}

function getArcMiles(origin, destination) {
  const [start, end] = [origin, destination].map(toUnitVector);
  const chordLength = Math.hypot(...start.map((component, axis) => component - end[axis]));
  return 2 * Math.asin(chordLength / 2) * EARTH_RADIUS_MILES;
}

/** Handles lowercase ASCII keywords without typos. */
function hasKeyword(camp, keyword) {
  const text = ` ${camp.name} ${camp.activities.join(' ')} ${camp.town} ${camp.description}`;
  return keyword.split(' ').every(term => text.toLowerCase().includes(` ${term}`));
}

function hasSessionInWeek(camp, weekStart) {
  return [0, 1, 2, 3, 4, 5, 6].some(dayIndex => {
    const time = Date.parse(weekStart) + dayIndex * MILLISECONDS_PER_DAY;
    return camp.sessions.some(
      session => Date.parse(session.start_date) <= time && time <= Date.parse(session.end_date),
    );
  });
}

/** Returns the camp ids of each page. A search without a match has one empty page. */
export function searchByBruteForce(camps, request) {
  const { keyword, activities, child_ages, format, operator_type, week_start } = request;
  const campIds = camps
    .filter(camp => getArcMiles(request, camp) <= request.distance_miles)
    .filter(camp => !keyword || hasKeyword(camp, keyword))
    .filter(camp => !activities?.length || activities.some(name => camp.activities.includes(name)))
    .filter(camp => !child_ages?.some(age => age < camp.min_age - 1 || age > camp.max_age + 1))
    .filter(camp => !format || camp.format === format)
    .filter(camp => !operator_type || camp.operator_type === operator_type)
    .filter(camp => !week_start || hasSessionInWeek(camp, week_start))
    .sort((left, right) => Buffer.compare(Buffer.from(left.id), Buffer.from(right.id)))
    .sort((left, right) => getArcMiles(request, left) - getArcMiles(request, right))
    .map(camp => camp.id);
  const pages = [];
  do {
    pages.push(campIds.splice(0, 20));
  } while (campIds.length > 0);
  return pages;
}
