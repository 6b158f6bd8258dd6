import {createSlice} from '@reduxjs/toolkit';

/** `{momentId, completedCount, totalCount}` while picked photos are being stored, or null. */
export const photoImportSlice = createSlice({
  name: 'photoImport',
  initialState: null,
  reducers: {
    photoImportProgressed: (photoImport, {payload: progress}) => progress,
    photoImportEnded: () => null,
  },
});

export const {photoImportProgressed, photoImportEnded} = photoImportSlice.actions;
