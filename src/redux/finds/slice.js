import {createSlice} from '@reduxjs/toolkit';
import {connectionDeleted} from '../connections/slice';

/** The latest Find session of each connection, by connection id. */
export const findsSlice = createSlice({
  name: 'finds',
  initialState: {},
  reducers: {
    findSaved: (finds, {payload: find}) => {
      finds[find.connectionId] = find;
    },
  },
  extraReducers: builder => {
    builder.addCase(connectionDeleted, (finds, {payload: connectionId}) => {
      delete finds[connectionId];
    });
  },
});

export const {findSaved} = findsSlice.actions;
