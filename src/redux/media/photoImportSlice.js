import {createSlice} from '@reduxjs/toolkit';

/**
 * The running photo import, `{momentId, completedCount, totalCount}`, or null. It is never stored.
 * `totalCount` is 0 while the system's picker is open.
 */
export const photoImportSlice = createSlice({
  name: 'photoImport',
  initialState: null,
  reducers: {
    photoImportStarted: (photoImport, {payload: momentId}) => ({
      momentId,
      completedCount: 0,
      totalCount: 0,
    }),
    photoImportProgressed: (photoImport, {payload: counts}) => ({...photoImport, ...counts}),
    photoImportEnded: () => null,
  },
});

export const {photoImportStarted, photoImportProgressed, photoImportEnded} =
  photoImportSlice.actions;
