// The people, places and activities of the sample history. Sam owns phone A, and Maya phone B.

/** A person takes part from `firstDaysAgo` until `lastDaysAgo`, after which they are paused. */
export const PEOPLE = {
  Sam: {colorIndex: 5},
  Maya: {colorIndex: 0},
  Dad: {colorIndex: 1},
  Jonas: {colorIndex: 2},
  Priya: {colorIndex: 3},
  Noor: {colorIndex: 4, firstDaysAgo: 70},
  Theo: {colorIndex: 5, lastDaysAgo: 130},
  Mom: {colorIndex: 1},
};

export const PLACES = {
  'Little Owl Coffee': [38.713, -9.14],
  'Harbor steps': [38.707, -9.136],
  'Noodle bar': [38.711, -9.137],
  'Our rooftop': [38.722, -9.132],
  'Linden Park': [38.728, -9.154],
  'The Old Depot': [38.703, -9.178],
  'Eagle Ridge': [38.781, -9.421],
  'Shell Bay': [38.644, -9.241],
  'Mirror Lake': [39.545, -8.319],
  'The red cabin': [40.322, -7.613],
};

const WEEKEND = [0, 6];
const SUMMER = [6, 7, 8, 9];

// `frequency` is the probability on a matching day, `hours` the start and the duration, and
// `featuredDaysAgo` the days on which the activity is certain and has every kind of content.
// `featuredScenes` replaces `scenes` on such a day, so that it differs from the weekly highlight.
// Of the activities that overlap in time, a person attends the first.
// prettier-ignore
export const ACTIVITIES = [
  {
    people: ['Sam', 'Dad'], weekdays: WEEKEND, frequency: 0.13, hours: [9.5, 4], featuredDaysAgo: [3],
    place: 'Eagle Ridge', scenes: ['hike', 'picnic', 'balloons', 'lake'],
    notes: [
      'Made it to the ridge before the clouds did. He packed the good sandwiches.',
      'He told the story about the borrowed motorbike. New details this time.',
      'Took the wrong trail on purpose, he says.',
      'Slower than last year, and neither of us minded.',
      'Counted eleven balloons over the valley.',
    ],
  },
  {
    people: ['Sam', 'Maya'], weekdays: [5, 6], frequency: 0.16, hours: [18.5, 3.5], featuredDaysAgo: [1, 364],
    place: 'Harbor steps', scenes: ['lighthouse', 'harbor', 'cityNight'], featuredScenes: {1: ['harbor', 'cityNight']},
    notes: [
      'Walked to the end of the pier and missed the last tram. Worth it.',
      'She named every boat. My favorite was Gerald.',
      'We decided: next spring, the night train north.',
      'Chips on the steps. A gull got the last one.',
      'Same bench as our first date. Still wobbles.',
      'Talked until the lighthouse came on.',
    ],
  },
  {
    people: ['Sam', 'Maya', 'Jonas', 'Priya', 'Noor', 'Theo'], weekdays: [5], frequency: 0.25, hours: [19, 3.5], featuredDaysAgo: [6],
    place: 'Our rooftop', scenes: ['pizza', 'cityNight', 'fireworks'],
    notes: [
      'Pizza night. Jonas insists that the burnt one was a style.',
      'Nobody remembers who won, everybody remembers who cheated.',
      'Ran out of chairs, so the plants got moved.',
      'Priya did the voices for the whole rule book.',
      'Meant to end at ten.',
    ],
  },
  {
    people: ['Sam', 'Maya', 'Jonas', 'Priya'], frequency: 0.003, hours: [18, 5], featuredDaysAgo: [16, 381],
    scenes: ['birthday', 'fireworks'],
    notes: ['The surprise held until the cake sneezed. (Jonas, behind it.)', 'Three tries to blow out five candles.'],
  },
  {
    people: ['Sam', 'Maya'], weekdays: WEEKEND, months: SUMMER, frequency: 0.2, hours: [11, 6],
    place: 'Shell Bay', scenes: ['beach', 'picnic', 'lighthouse'],
    notes: ['The water was freezing and we went in twice.', 'Read one page each. Slept for the rest.', 'Sand in the sandwiches, as is tradition.'],
  },
  {
    people: ['Sam', 'Maya', 'Jonas', 'Theo'], weekdays: [6], months: [5, ...SUMMER], frequency: 0.18, hours: [15, 8],
    place: 'Mirror Lake', scenes: ['campfire', 'lake', 'hike'],
    notes: ['Four shooting stars, and Jonas missed all of them.', 'The canoe only goes left. We saw a lot of one shore.'],
  },
  {
    people: ['Sam', 'Maya'], weekdays: WEEKEND, months: [12, 1, 2], frequency: 0.14, hours: [12, 10],
    place: 'The red cabin', scenes: ['cabin', 'campfire'],
    notes: ['The sky turned green and we both forgot to speak.', 'No signal, one deck of cards, far too much cocoa.'],
  },
  {
    people: ['Sam', 'Maya'], weekdays: WEEKEND, months: [10, 11], frequency: 0.35, hours: [14, 2.5],
    place: 'Linden Park', scenes: ['autumnPark', 'cafe'],
    notes: ['Borrowed the neighbors’ dog. Returned him, reluctantly.', 'Every tree was showing off.'],
  },
  {
    people: ['Sam', 'Maya', 'Priya'], weekdays: WEEKEND, months: [3, 4, 5], frequency: 0.22, hours: [12.5, 3],
    place: 'Linden Park', scenes: ['picnic', 'balloons'],
    notes: ['First day without coats.', 'Remembered the watermelon, forgot the knife.'],
  },
  {
    people: ['Sam', 'Jonas'], weekdays: [2, 4], frequency: 0.25, hours: [12.5, 1], featuredDaysAgo: [5],
    place: 'Noodle bar', scenes: ['ramen'],
    notes: [
      'He got the job. Pretended not to cry into the noodles.',
      'Ordered the extra hot. Regretted it together.',
      'Fifteen years, and he still steals my egg.',
      'Planned a whole bike trip on a napkin.',
    ],
  },
  {
    people: ['Sam', 'Priya', 'Theo'], weekdays: [4, 6], frequency: 0.06, hours: [20, 3],
    place: 'The Old Depot', scenes: ['concert', 'cityNight'],
    notes: ['They played our song last. No voice left.', 'Came for the headliner, left loving the opener.'],
  },
  {
    people: ['Sam', 'Maya'], weekdays: WEEKEND, frequency: 0.3, hours: [9.5, 1.5],
    place: 'Little Owl Coffee', scenes: ['cafe', 'harbor'],
    notes: ['Finished the crossword, with only a little lying.', 'They know our order now.', 'One croissant to share, then a second one to share.'],
  },
  {
    people: ['Sam', 'Noor'], weekdays: [1, 3], frequency: 0.3, hours: [16, 1],
    place: 'Little Owl Coffee', scenes: ['cafe'],
    notes: ['A quick coffee that turned into our life stories.'],
  },
  {
    people: ['Sam', 'Dad'], weekdays: [0], frequency: 0.4, hours: [17, 2.5], scenes: [],
    notes: ['He finally wrote down the soup recipe. “Some salt.”', 'Fixed the gate. It only took both of us.'],
  },
  {
    people: ['Maya', 'Mom'], weekdays: [0, 3], frequency: 0.3, hours: [15, 2], scenes: ['cafe', 'rainyWindow'],
    notes: ['Went through the old albums. I had that haircut for years.', 'She sent me home with three jars of something.'],
  },
  {
    people: ['Sam', 'Maya'], frequency: 0.3, hours: [19, 3], featuredDaysAgo: [9], photoFrequency: 0.04,
    scenes: ['rainyWindow', 'pizza'],
    notes: [
      'Rain all evening. The cat supervised.',
      'Danced in the kitchen while the pasta boiled over.',
      'Nothing happened, and I want to remember it anyway.',
      'One more episode, four times.',
    ],
  },
];
