import type { CampTheme } from './campTheme';

export const ARTS_THEMES: CampTheme[] = [
  {
    activities: ['arts'],
    ageLimits: [5, 14],
    dayTitles: ['Art Studio', 'Paint & Draw', 'Art Explorers', 'Open Studio', 'Color Lab'],
    overnightTitles: ['Arts Camp'],
    summaries: [
      'Painting, drawing, printmaking and collage, with a gallery show for families.',
      'Working artists teach a new medium each day, from watercolor painting to papier-mâché.',
    ],
  },
  {
    activities: ['arts'],
    ageLimits: [7, 16],
    priceFactor: 1.1,
    dayTitles: ['Pottery Studio', 'Clay Camp', 'Mud & Wheel', 'Ceramics'],
    summaries: [
      'Hand building, glazing and a turn at the pottery wheel. Every piece is fired to take home.',
      'Campers shape mugs, bowls and clay creatures in a working pottery studio.',
    ],
  },
  {
    activities: ['arts'],
    ageLimits: [8, 15],
    dayTitles: ['Comics Lab', 'Cartoon Studio', 'Manga & Comics'],
    summaries: [
      'Campers invent characters, plan panels and print a comic book of their own.',
      'Drawing, inking and lettering comics with a professional illustrator.',
    ],
  },
  {
    activities: ['arts', 'STEM'],
    ageLimits: [9, 17],
    priceFactor: 1.25,
    dayTitles: ['Film School', 'Movie Makers', 'Animation Studio', 'Photo & Film'],
    overnightTitles: ['Film Camp'],
    summaries: [
      'Crews write, shoot and edit a short film for a red-carpet premiere.',
      'Photography, stop-motion animation and film editing, with cameras provided.',
    ],
  },
  {
    activities: ['arts'],
    ageLimits: [8, 15],
    dayTitles: ['Sewing Studio', 'Fashion Lab', 'Stitch & Craft'],
    summaries: [
      'Campers learn the sewing machine and finish a tote bag, a pillow and something to wear.',
      'Sewing, weaving and tie-dye, ending with a fashion show.',
    ],
  },
  {
    activities: ['music'],
    ageLimits: [8, 17],
    priceFactor: 1.15,
    dayTitles: ['Rock Band Camp', 'Jam Session', 'Songwriters Studio', 'Guitar & Drums'],
    overnightTitles: ['Rock Camp'],
    summaries: [
      'Campers pick guitar, bass, drums or keys, form a band and play a live show.',
      'Bands write an original song and record it in the studio. Instruments are provided.',
    ],
  },
  {
    activities: ['music'],
    ageLimits: [8, 17],
    priceFactor: 1.1,
    dayTitles: ['Strings', 'Youth Orchestra', 'Chamber Music', 'Summer Symphony'],
    overnightTitles: ['Music Camp', 'Conservatory'],
    summaries: [
      'Orchestra rehearsals and sectionals for violin, viola, cello and bass, with a closing concert.',
      'Coached ensembles and orchestra for students with at least a year of lessons.',
    ],
  },
  {
    activities: ['music', 'theater'],
    ageLimits: [6, 14],
    priceFactor: 0.9,
    dayTitles: ['Voices', 'Show Choir', 'Summer Singers'],
    summaries: [
      'Singing in harmony, from folk rounds to pop hits, with a choir concert for families.',
      'Voice warm-ups, solos for those who want one and plenty of choir singing.',
    ],
  },
  {
    activities: ['music'],
    ageLimits: [4, 8],
    priceFactor: 0.9,
    dayTitles: ['Little Musicians', 'Rhythm & Rhyme', 'Music Makers'],
    summaries: [
      'Singing, drumming and a first try at piano, ukulele and violin.',
      'Music and movement games, with homemade instruments for a closing parade.',
    ],
  },
  {
    activities: ['theater', 'music'],
    ageLimits: [7, 16],
    priceFactor: 1.1,
    dayTitles: ['Musical Theater', 'Broadway Week', 'Curtain Call', 'Spotlight Camp'],
    overnightTitles: ['Performing Arts Camp'],
    summaries: [
      'Campers sing, dance and act in a short musical. Everyone gets a part.',
      'From auditions to opening night, the cast stages a musical with costumes and lights.',
    ],
  },
  {
    activities: ['theater'],
    ageLimits: [7, 17],
    dayTitles: ['Players', 'Drama Camp', 'Improv Club', 'Acting Studio', 'Playhouse'],
    overnightTitles: ['Theater Camp'],
    summaries: [
      'Improv games, scene work and stagecraft, ending with a play that the campers wrote.',
      'Acting classes build voice, character and confidence on a real stage.',
    ],
  },
  {
    activities: ['arts', 'music'],
    ageLimits: [5, 15],
    dayTitles: ['Dance Camp', 'Dance Company', 'Ballet & Jazz', 'Dance Mix'],
    overnightTitles: ['Dance Intensive'],
    summaries: [
      'Ballet, jazz and hip-hop classes lead up to a dance showcase.',
      'Dancers try a new style each day and choreograph a piece together.',
    ],
  },
  {
    activities: ['theater', 'sports'],
    ageLimits: [7, 15],
    priceFactor: 1.2,
    dayTitles: ['Circus School', 'Big Top Camp', 'Circus & Magic'],
    summaries: [
      'Juggling, low trapeze and clowning, with a circus show on the last day.',
      'Circus coaches teach stilts, aerial silks and a few good magic tricks.',
    ],
  },
];
