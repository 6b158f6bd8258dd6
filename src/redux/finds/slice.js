import {createSlice} from '@reduxjs/toolkit';

export const findsSlice = createSlice({name: 'finds', initialState: {}, reducers: {}});
