import {createSlice} from '@reduxjs/toolkit';
import {appendGreeting} from '../../domain/greetings';
import {connectionDeleted} from '../connections/slice';

/** The latest greetings of each connection, in the order in which they happened. */
export const greetingsSlice = createSlice({
  name: 'greetings',
  initialState: [],
  reducers: {
    greetingRecorded: (greetings, {payload: greeting}) => appendGreeting(greetings, greeting),
  },
  extraReducers: builder => {
    builder.addCase(connectionDeleted, (greetings, {payload: connectionId}) =>
      greetings.filter(greeting => greeting.connectionId !== connectionId),
    );
  },
});

export const {greetingRecorded} = greetingsSlice.actions;
