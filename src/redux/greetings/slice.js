import {createSlice} from '@reduxjs/toolkit';

export const greetingsSlice = createSlice({name: 'greetings', initialState: [], reducers: {}});
