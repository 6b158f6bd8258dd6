import {createSlice} from '@reduxjs/toolkit';

export const booksSlice = createSlice({name: 'books', initialState: {}, reducers: {}});
