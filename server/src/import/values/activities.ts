import { ACTIVITIES, type Activity } from '@sunweeks/domain/camp';
import { memoizeParser } from './memoizeParser';

/** Model-labelled, comma-separated category keywords. Each also matches with a final "s". */
const KEYWORDS: Record<Activity, string> = {
  sports: `sport, athletic, aquatic, archery, badminton, baseball, basketball, cheer, cheerleading,
    cricket, dodgeball, fencing, fitness, football, golf, gymnastic, hockey, judo, karate, lacrosse,
    martial art, multisport, pickleball, rowing, rugby, running, skateboarding, skating, soccer,
    softball, swim, swimming, taekwondo, tennis, track and field, tumbling, volleyball, wrestling, yoga`,
  arts: `art, animation, ceramic, craft, drawing, fashion, film, filmmaking, painting, photography,
    pottery, sculpture, sewing, woodworking`,
  STEM: `stem, steam, astronomy, biology, chemistry, coding, computer, drone, engineering, game design,
    lego, maker, math, mathematics, minecraft, physics, robot, robotic, rocketry, science, tech, technology`,
  music: `music, band, choir, chorus, drum, guitar, jazz, orchestra, piano, singing, songwriting,
    violin, vocal, voice`,
  outdoor: `outdoor, adventure, backpacking, biking, boating, camping, canoeing, climbing, equestrian,
    farm, fishing, gardening, hiking, horse, horseback, kayaking, nature, paddling, sailing,
    scouting, surfing, survival, wilderness, wildlife`,
  academic: `academic, chess, debate, english, french, history, language, language art, literacy,
    mandarin, public speaking, reading, spanish, test prep, tutoring, writing`,
  theater: `theater, theatre, acting, ballet, broadway, circus, circus art, dance, drama, dramatic art, improv,
    musical theater, musical theatre, performing art, theater art, theatre art`,
  other: 'other, culinary art, e sport',
};

const ACTIVITIES_BY_KEYWORD = new Map(
  ACTIVITIES.flatMap(activity =>
    KEYWORDS[activity].split(',').map(keyword => [keyword.trim(), activity] as const),
  ),
);

// Longest first, so that "language arts" is one keyword and not two.
const SORTED_KEYWORDS = [...ACTIVITIES_BY_KEYWORD.keys()].sort(
  (left, right) => right.length - left.length,
);
const KEYWORD_PATTERN = new RegExp(String.raw`\b(?:${SORTED_KEYWORDS.join('|')})(?=s?\b)`, 'g');

/** Returns the activities that `text` names, in its order; `other` if it names none of them. */
export const parseActivities = memoizeParser((text): Activity[] => {
  const words = text
    .toLowerCase()
    .replaceAll('.', '')
    .replace(/ ?& ?/g, ' and ')
    .replace(/[_-]/g, ' ');
  const keywords: string[] = words.match(KEYWORD_PATTERN) ?? ['other'];
  return [...new Set(keywords.map(keyword => ACTIVITIES_BY_KEYWORD.get(keyword) ?? 'other'))];
});
