import {createSlice} from '@reduxjs/toolkit';
import {addReading} from '../../domain/closeness';
import {findSaved} from './slice';

/** The latest readings of each active Find, by connection id. They are never stored. */
export const findSignalsSlice = createSlice({
  name: 'findSignals',
  initialState: {},
  reducers: {
    readingRecorded: (signals, {payload: {connectionId, rssi, measuredAt}}) => {
      signals[connectionId] = addReading(signals[connectionId] ?? null, rssi, measuredAt);
    },
  },
  extraReducers: builder => {
    builder.addCase(findSaved, (signals, {payload: find}) => {
      if (find.state !== 'active') {
        delete signals[find.connectionId];
      }
    });
  },
});

export const {readingRecorded} = findSignalsSlice.actions;
