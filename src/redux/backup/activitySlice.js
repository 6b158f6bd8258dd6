import {createSlice} from '@reduxjs/toolkit';

export const backupActivitySlice = createSlice({
  name: 'backupActivity',
  initialState: {},
  reducers: {},
});
