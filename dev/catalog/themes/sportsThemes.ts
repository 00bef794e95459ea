import type { CampTheme } from './campTheme';

export const SPORTS_THEMES: CampTheme[] = [
  {
    activities: ['sports'],
    ageLimits: [5, 15],
    priceFactor: 0.85,
    dayTitles: [
      'Soccer Week',
      'Soccer Academy',
      'Soccer Skills',
      'Strikers Soccer',
      'United Soccer Camp',
    ],
    overnightTitles: ['Soccer Academy'],
    summaries: [
      'Footwork, passing and small-sided soccer games, ending with a camp World Cup.',
      'Licensed soccer coaches build first touch, shooting and teamwork through plenty of play.',
      'Every soccer player gets a ball, a jersey and time in every position, goalkeeper included.',
    ],
  },
  {
    activities: ['sports'],
    ageLimits: [7, 16],
    priceFactor: 0.85,
    dayTitles: ['Hoops', 'Basketball Camp', 'Fast Break Basketball', 'Basketball Clinic'],
    overnightTitles: ['Basketball Academy'],
    summaries: [
      'Basketball drills in dribbling, shooting and defense, then a three-on-three tournament.',
      'Players sharpen their basketball fundamentals at skill stations and put them to work in scrimmages.',
    ],
  },
  {
    activities: ['sports'],
    ageLimits: [6, 14],
    priceFactor: 0.85,
    dayTitles: ['Baseball Camp', 'Sluggers', 'Baseball & Softball', 'Sandlot Days'],
    summaries: [
      'Hitting, pitching and base running for baseball and softball, with a home run derby to finish.',
      'Batting cages, fielding practice and a real baseball game every day.',
    ],
  },
  {
    activities: ['sports'],
    ageLimits: [6, 16],
    priceFactor: 1.1,
    dayTitles: ['Tennis Camp', 'Tennis Academy', 'Tennis & Pickleball', 'Racquet Club'],
    overnightTitles: ['Tennis Academy'],
    summaries: [
      'Serves, rallies and match play, with no more than six tennis players to a court.',
      'Tennis and pickleball lessons grouped by level. Racquets are provided.',
    ],
  },
  {
    activities: ['sports'],
    ageLimits: [5, 13],
    dayTitles: ['Swim Camp', 'Splash Week', 'Swim & Dive', 'Aquatics'],
    summaries: [
      'Daily swimming lessons, water safety and pool games with certified lifeguards.',
      'Swimmers learn all four strokes, try the diving board and race in a friendly relay.',
    ],
  },
  {
    activities: ['sports'],
    ageLimits: [4, 13],
    dayTitles: ['Gymnastics', 'Tumble & Flip', 'Ninja Gym', 'Cheer & Tumble'],
    summaries: [
      'Gymnastics on bars, beam and trampoline, plus a new obstacle course each day.',
      'Cartwheels, tumbling and foam-pit jumps build strength and confidence in the gymnastics hall.',
    ],
  },
  {
    activities: ['sports'],
    ageLimits: [5, 12],
    priceFactor: 0.8,
    dayTitles: ['All-Sports Camp', 'Field Days', 'Sports Sampler', 'Flag Football & More'],
    overnightTitles: ['Sports Camp'],
    summaries: [
      'A different sport each day: flag football, kickball, volleyball, track and more.',
      'Relay races, flag football and capture the flag, with good sportsmanship above the score.',
    ],
  },
  {
    activities: ['sports'],
    ageLimits: [9, 17],
    priceFactor: 0.9,
    dayTitles: ['Volleyball Camp', 'Volleyball Clinic', 'Serve & Spike'],
    summaries: [
      'Passing, setting and serving, with coached volleyball matches every day.',
      'Volleyball players work on court movement and team play ahead of fall tryouts.',
    ],
  },
  {
    activities: ['sports'],
    ageLimits: [6, 14],
    dayTitles: ['Martial Arts', 'Karate Camp', 'Dojo Days'],
    summaries: [
      'Karate basics, balance and focus, ending with a board-breaking demonstration.',
      'Martial arts forms and partner games that teach respect and self-control.',
    ],
  },
  {
    activities: ['sports', 'outdoor'],
    ageLimits: [8, 16],
    priceFactor: 1.2,
    dayTitles: ['Golf Camp', 'Golf School', 'Chip & Putt'],
    summaries: [
      'Putting, chipping and the full golf swing, then a few holes on the course. Clubs are provided.',
      'Golf pros teach grip, stance and course manners on the range and the greens.',
    ],
  },
];
