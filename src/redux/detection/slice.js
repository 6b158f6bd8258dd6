import {createSlice} from '@reduxjs/toolkit';

export const detectionSlice = createSlice({name: 'detection', initialState: {}, reducers: {}});
