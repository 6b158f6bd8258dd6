// Converts between the persisted slices and a generation's entries. An entry's name is a slice
// name, or "month/<yyyy-mm>" for one month of the moments slice.
import {decodeMonth, encodeMonth} from './monthCodec';

const MONTH_PREFIX = 'month/';

const WHOLE_SLICE_NAMES = [
  'profile',
  'settings',
  'connections',
  'presence',
  'places',
  'books',
  'badges',
  'highlight',
  'greetings',
  'finds',
  'backup',
];

export const PERSISTED_SLICE_NAMES = [...WHOLE_SLICE_NAMES, 'moments'];

const listChangedMonthKeys = (previousMonths = {}, months = {}) =>
  previousMonths === months
    ? []
    : [
        ...Object.keys(months).filter(monthKey => months[monthKey] !== previousMonths[monthKey]),
        ...Object.keys(previousMonths).filter(monthKey => !(monthKey in months)),
      ];

export const listChangedEntryNames = (previousState, state) => [
  ...WHOLE_SLICE_NAMES.filter(name => state[name] !== previousState[name]),
  ...listChangedMonthKeys(previousState.moments, state.moments).map(key => MONTH_PREFIX + key),
];

// A month that lost its last moment is written without rows. Removing its key would be a
// second transaction, and a kill between the two could duplicate a moment that changed month.
const getEntryValue = (state, name) =>
  name.startsWith(MONTH_PREFIX)
    ? encodeMonth(state.moments[name.slice(MONTH_PREFIX.length)] ?? [])
    : state[name];

export const serializeEntries = (state, names) =>
  Object.fromEntries(names.map(name => [name, JSON.stringify(getEntryValue(state, name))]));

export const parseEntries = entries => {
  const state = {moments: {}};
  for (const [name, text] of Object.entries(entries)) {
    const value = JSON.parse(text);
    if (!name.startsWith(MONTH_PREFIX)) {
      state[name] = value;
    } else if (value.rows.length > 0) {
      state.moments[name.slice(MONTH_PREFIX.length)] = decodeMonth(value);
    }
  }
  return state;
};
