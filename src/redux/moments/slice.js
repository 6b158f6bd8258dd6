import {createSlice, original} from '@reduxjs/toolkit';
import {getMomentMonthKey} from '../../domain/moments';
import {compareByStart} from '../../domain/totals';
import {stateLoaded} from '../lifecycleActions';

// Immer creates a proxy for each element that a reducer reads, and walks every unfrozen value
// that it stores. These reducers therefore read the original month and store a frozen array.

const setMonth = (months, monthKey, moments) => {
  if (moments.length > 0) {
    months[monthKey] = Object.freeze(moments);
  } else {
    delete months[monthKey];
  }
};

const removeFromMonths = (months, removedMoments) => {
  const removedIds = new Set(removedMoments.map(moment => moment.id));
  for (const monthKey of new Set(removedMoments.map(getMomentMonthKey))) {
    const moments = original(months)[monthKey] ?? [];
    const remainingMoments = moments.filter(moment => !removedIds.has(moment.id));
    setMonth(months, monthKey, remainingMoments);
  }
};

/** `previousMoment` is the stored version, required if `moment` has another start. */
const saveMoment = (months, {payload: {moment, previousMoment}}) => {
  const monthKey = getMomentMonthKey(moment);
  if (previousMoment && getMomentMonthKey(previousMoment) !== monthKey) {
    removeFromMonths(months, [previousMoment]);
  }
  const moments = original(months)[monthKey]?.slice() ?? [];
  const index = moments.findLastIndex(stored => stored.id === moment.id);
  const isOrderUnchanged = moments[index]?.startAt === moment.startAt;
  moments[index === -1 ? moments.length : index] = moment;
  setMonth(months, monthKey, isOrderUnchanged ? moments : moments.sort(compareByStart));
};

export const momentsSlice = createSlice({
  name: 'moments',
  initialState: {},
  reducers: {
    momentSaved: saveMoment,
    // Only `lastSeenAt` of an open moment changed, so the write can wait.
    momentExtended: saveMoment,
    momentsRemoved: (months, {payload: moments}) => removeFromMonths(months, moments),
  },
  extraReducers: builder => {
    builder.addCase(stateLoaded, months => {
      Object.values(original(months)).forEach(moments => Object.freeze(moments));
    });
  },
});

export const {momentSaved, momentExtended, momentsRemoved} = momentsSlice.actions;
