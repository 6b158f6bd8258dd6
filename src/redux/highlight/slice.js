import {createSlice} from '@reduxjs/toolkit';

export const highlightSlice = createSlice({name: 'highlight', initialState: null, reducers: {}});
