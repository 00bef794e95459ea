import type { CampTheme } from './campTheme';

export const SCIENCE_THEMES: CampTheme[] = [
  {
    activities: ['STEM'],
    ageLimits: [8, 16],
    priceFactor: 1.3,
    dayTitles: ['Robotics', 'Robot Builders', 'Robotics Lab', 'Bot Workshop'],
    overnightTitles: ['Robotics Institute', 'Robotics Camp'],
    summaries: [
      'Robotics teams build and program a rover, then send it through a maze.',
      'Motors, sensors and code come together in a robotics tournament on the last day.',
    ],
  },
  {
    activities: ['STEM'],
    ageLimits: [8, 17],
    priceFactor: 1.3,
    dayTitles: ['Coding Club', 'Game Design Lab', 'Code Studio', 'App Inventors'],
    overnightTitles: ['Tech Camp', 'Coding Academy'],
    summaries: [
      'Campers learn coding by designing a video game that they can share at home.',
      'Project-based coding in Scratch or Python, depending on experience. Laptops are provided.',
    ],
  },
  {
    activities: ['STEM', 'outdoor'],
    ageLimits: [7, 14],
    priceFactor: 1.15,
    dayTitles: ['Rocket Lab', 'Space Explorers', 'Mission to Mars', 'Flight School'],
    overnightTitles: ['Space Camp', 'Astronomy Camp'],
    summaries: [
      'Campers build and launch model rockets and plan a mission to another planet.',
      'Rockets, gliders and telescopes bring space science within reach.',
    ],
  },
  {
    activities: ['STEM'],
    ageLimits: [5, 12],
    priceFactor: 1.1,
    dayTitles: ['Science Lab', 'Fizz & Boom Science', 'Discovery Lab', 'Kitchen Chemistry'],
    overnightTitles: ['Science Camp'],
    summaries: [
      'Slime, volcanoes and dry ice: hands-on science with an experiment to take home.',
      'Campers ask questions, run real science experiments and keep a lab notebook.',
    ],
  },
  {
    activities: ['STEM', 'arts'],
    ageLimits: [6, 14],
    priceFactor: 1.15,
    dayTitles: ['Makers', 'Inventors Workshop', 'Engineering Week', 'Tinker Shop'],
    overnightTitles: ['Engineering Camp'],
    summaries: [
      'Bridges, catapults and cardboard arcades teach engineering by trial and error.',
      'Campers sketch an invention and build it with circuits, hand tools and a 3D printer.',
    ],
  },
  {
    activities: ['STEM', 'academic'],
    ageLimits: [4, 8],
    dayTitles: ['Dino Diggers', 'Junior Paleontologists', 'Fossil Hunters'],
    summaries: [
      'Young scientists dig for fossils, cast footprints and meet a dinosaur a day.',
      'Dinosaur stories, sandbox digs and a life-size skeleton to piece together.',
    ],
  },
  {
    activities: ['academic'],
    ageLimits: [6, 15],
    priceFactor: 0.9,
    dayTitles: ['Chess Club', 'Chess Academy', 'Checkmate Camp', 'Knights & Rooks'],
    overnightTitles: ['Chess Academy'],
    summaries: [
      'Chess openings, tactics and endgames, with a friendly tournament to finish.',
      'Chess lessons and puzzles for every level, with outdoor breaks between rounds.',
    ],
  },
  {
    activities: ['academic', 'arts'],
    ageLimits: [8, 17],
    dayTitles: ['Writers Workshop', 'Story Lab', 'Young Authors', 'Newsroom'],
    overnightTitles: ['Writers Retreat'],
    summaries: [
      'Creative writing in small groups. Each camper is published in the camp magazine.',
      'Writing prompts, interviews and kind feedback turn first ideas into finished stories.',
    ],
  },
  {
    activities: ['academic', 'STEM'],
    ageLimits: [7, 14],
    dayTitles: ['Math Circle', 'Puzzle Masters', 'Math Quest', 'Codebreakers'],
    overnightTitles: ['Math Institute'],
    summaries: [
      'Logic puzzles, ciphers and strategy games for kids who like math, or might.',
      'Math without worksheets: escape rooms, origami geometry and probability games.',
    ],
  },
  {
    activities: ['academic'],
    ageLimits: [5, 14],
    dayTitles: ['Spanish Immersion', 'Español en Acción', 'Amigos Spanish Camp'],
    overnightTitles: ['Language Village'],
    summaries: [
      'Songs, games and cooking, all in Spanish, with native-speaking counselors.',
      'Campers pick up everyday Spanish while exploring a new country each day.',
    ],
  },
  {
    activities: ['academic', 'theater'],
    ageLimits: [10, 17],
    priceFactor: 1.1,
    dayTitles: ['Debate Camp', 'Mock Trial', 'Speech & Debate'],
    overnightTitles: ['Debate Institute'],
    summaries: [
      'Students research a case, practice public speaking and debate before a panel of judges.',
      'Debate and mock trial teach campers to build an argument and think on their feet.',
    ],
  },
  {
    activities: ['academic'],
    ageLimits: [4, 8],
    priceFactor: 0.85,
    dayTitles: ['Little Readers', 'Storybook Camp', 'Bookworms'],
    summaries: [
      'A favorite picture book inspires each day of reading, crafts and pretend play.',
      'Phonics games and story time keep early reading skills growing over the summer.',
    ],
  },
];
