import {createSlice} from '@reduxjs/toolkit';

export const badgesSlice = createSlice({name: 'badges', initialState: [], reducers: {}});
