import type { CampTheme } from './campTheme';

export const RECREATION_THEMES: CampTheme[] = [
  {
    activities: ['outdoor', 'sports', 'arts'],
    ageLimits: [5, 15],
    priceFactor: 0.9,
    dayTitles: ['Day Camp', 'Summer Days', 'Adventure Camp', 'Summer Club'],
    overnightTitles: ['Summer Camp', 'Adventure Camp', 'Lodge'],
    summaries: [
      'Classic summer camp: swimming, archery, crafts and all-camp games.',
      'Campers choose their own mix of swimming, field games, crafts and skits.',
    ],
  },
  {
    activities: ['outdoor', 'STEM'],
    ageLimits: [5, 13],
    priceFactor: 0.9,
    dayTitles: [
      'Nature Camp',
      'Creek Explorers',
      'Wildlife Trackers',
      'Naturalists',
      'Eco Rangers',
    ],
    overnightTitles: ['Nature Camp', 'Field Station'],
    summaries: [
      'Campers hike, net pond creatures and learn animal tracks with a naturalist.',
      'Birds, bugs and muddy boots: a nature camp that stays outside in any weather.',
    ],
  },
  {
    activities: ['outdoor'],
    ageLimits: [8, 17],
    dayTitles: ['Trailblazers', 'Wilderness Skills', 'Survival School', 'Pathfinders'],
    overnightTitles: ['Wilderness Camp', 'Outpost', 'Expeditions'],
    summaries: [
      'Shelter building, map and compass, and safe fire making out on the trail.',
      'Hiking, knots and outdoor cooking with experienced wilderness guides.',
    ],
  },
  {
    activities: ['outdoor', 'sports'],
    ageLimits: [8, 17],
    priceFactor: 1.3,
    dayTitles: ['Sailing School', 'Learn to Sail', 'Sailing Club'],
    overnightTitles: ['Sailing Camp'],
    summaries: [
      'Rigging, tacking and capsize drills in small sailing dinghies. A swim test is required.',
      'Certified instructors take new crews from first knots to a sailing regatta.',
    ],
  },
  {
    activities: ['outdoor', 'sports'],
    ageLimits: [8, 16],
    priceFactor: 1.1,
    dayTitles: ['Paddlers', 'Canoe & Kayak', 'Paddle & Fish'],
    overnightTitles: ['Canoe Base'],
    summaries: [
      'Canoe, kayak and paddleboard lessons on calm water. Life jackets are provided.',
      'Campers learn kayak strokes, go fishing and set out on a guided canoe trip.',
    ],
  },
  {
    activities: ['outdoor', 'sports'],
    ageLimits: [8, 17],
    priceFactor: 1.2,
    dayTitles: ['Climbing Camp', 'Ropes & Rocks', 'Bike & Boulder'],
    overnightTitles: ['Climbing Camp'],
    summaries: [
      'Rock climbing, a high ropes course and mountain biking, with all gear supplied.',
      'Bouldering, belaying and zip lines for new and returning climbers.',
    ],
  },
  {
    activities: ['outdoor', 'other'],
    ageLimits: [7, 16],
    priceFactor: 1.45,
    dayTitles: ['Horse Camp', 'Riding Stables', 'Saddle Club'],
    overnightTitles: ['Ranch', 'Riding Camp'],
    summaries: [
      'Daily horseback riding lessons, plus grooming and barn chores.',
      'Each camper is paired with a horse for riding lessons and trail rides.',
    ],
  },
  {
    activities: ['outdoor', 'other'],
    ageLimits: [4, 11],
    priceFactor: 0.95,
    dayTitles: ['Farm Camp', 'Garden Sprouts', 'Barnyard Days'],
    summaries: [
      'Campers feed the goats, collect eggs and harvest a snack from the farm garden.',
      'Planting, watering and animal care on a small working farm.',
    ],
  },
  {
    activities: ['other'],
    ageLimits: [7, 15],
    priceFactor: 1.2,
    dayTitles: ['Young Chefs', 'Cooking School', 'Bake Shop', 'Chefs in Training'],
    overnightTitles: ['Culinary Camp'],
    summaries: [
      'Young chefs practice knife skills, baking and cooking from scratch, then eat the results.',
      'Cooking around the world: chefs make fresh pasta, dumplings, tacos and pastries.',
    ],
  },
  {
    activities: ['other', 'arts'],
    ageLimits: [3, 7],
    priceFactor: 0.8,
    dayTitles: ['Little Explorers', 'Play Days', 'Mini Camp', 'Sunshine Club'],
    summaries: [
      'A gentle first camp with songs, sprinklers, crafts and story time.',
      'Sensory play, playground time and a new theme each week for the youngest campers.',
    ],
  },
  {
    activities: ['other', 'academic'],
    ageLimits: [12, 17],
    priceFactor: 0.8,
    dayTitles: ['Teen Leaders', 'Counselors in Training', 'Service Crew'],
    overnightTitles: ['Leadership Camp'],
    summaries: [
      'Teens practice leadership by planning activities and volunteering in the community.',
      'Team challenges, first aid and service projects build leadership for future counselors.',
    ],
  },
  {
    activities: ['other'],
    ageLimits: [8, 15],
    priceFactor: 0.9,
    dayTitles: ['Tabletop Quest', 'Board Game Guild', 'Dragons & Dice'],
    summaries: [
      'Campers play strategy and role-playing games, paint miniatures and design a board game.',
      'A tabletop campaign with maps, dice and an outdoor quest to finish.',
    ],
  },
];
