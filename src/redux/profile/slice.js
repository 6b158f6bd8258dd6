import {createSlice} from '@reduxjs/toolkit';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: null,
  reducers: {
    profileCreated: (profile, {payload: {id, displayName, createdAt}}) => ({
      id,
      displayName,
      createdAt,
      isOnboarded: false,
      detectionEnabled: true,
      notificationsEnabled: true,
    }),
    profileChanged: (profile, {payload: changes}) => ({...profile, ...changes}),
  },
});

export const {profileCreated, profileChanged} = profileSlice.actions;
