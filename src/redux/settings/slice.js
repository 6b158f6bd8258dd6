import {createSlice} from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {colorScheme: 'system', textScale: 1, appLockEnabled: false},
  reducers: {
    settingsChanged: (settings, {payload: changes}) => ({...settings, ...changes}),
  },
});

export const {settingsChanged} = settingsSlice.actions;
