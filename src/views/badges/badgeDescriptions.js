/** How each badge is shown, by id. `unit` names what its progress counts. */
export const BADGE_DESCRIPTIONS = {
  firstMoment: {
    icon: 'star-four-points',
    title: 'First moment',
    condition: 'Spend a few minutes together',
  },
  moments10: {
    icon: 'heart',
    title: '10 moments',
    condition: 'Share 10 moments to unlock two more poster styles',
    unit: 'moment',
  },
  hours10: {icon: 'clock', title: '10 hours', condition: 'Spend 10 hours together', unit: 'hour'},
  months3: {
    icon: 'calendar-heart',
    title: '3 months',
    condition: 'Meet in 3 months in a row',
    unit: 'month',
  },
  moments100: {
    icon: 'heart-multiple',
    title: '100 moments',
    condition: 'Share 100 moments',
    unit: 'moment',
  },
  hours100: {
    icon: 'timer-sand-complete',
    title: '100 hours',
    condition: 'Spend 100 hours together',
    unit: 'hour',
  },
  year1: {
    icon: 'cake-variant',
    title: 'One year',
    condition: 'Stay connected for a year',
    unit: 'day',
  },
  months12: {
    icon: 'calendar-star',
    title: '12 months',
    condition: 'Meet in 12 months in a row',
    unit: 'month',
  },
  hours1000: {
    icon: 'pine-tree',
    title: '1,000 hours',
    condition: 'Spend 1,000 hours together',
    unit: 'hour',
  },
  firstPoster: {
    icon: 'image-frame',
    title: 'First poster',
    condition: 'Save or share a poster from one of your books',
  },
};
