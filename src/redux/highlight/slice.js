import {createSlice} from '@reduxjs/toolkit';

export const highlightSlice = createSlice({
  name: 'highlight',
  initialState: null,
  reducers: {
    // `momentId` is null for a week in which no moment qualifies.
    highlightChosen: (highlight, {payload: {weekKey, momentId}}) => ({weekKey, momentId}),
  },
});

export const {highlightChosen} = highlightSlice.actions;
