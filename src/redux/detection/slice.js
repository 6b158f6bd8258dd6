import {createAction, createSlice} from '@reduxjs/toolkit';

/** `{connectionId, kind, remainingSeconds}`: an authenticated message, delivered once. */
export const messageReceived = createAction('detection/messageReceived');

/** `{connectionId, rssi}`: a reading in dBm, every 2 s during Find. */
export const rssiMeasured = createAction('detection/rssiMeasured');

/** What the phone currently allows. It is never stored; null means not checked yet. */
export const detectionSlice = createSlice({
  name: 'detection',
  initialState: {
    permissions: null,
    radioState: null,
    isLocationOff: false,
    hasServiceFailed: false,
    checkedAt: null,
    connectionIdsWithoutKey: [],
  },
  reducers: {
    detectionStatusChanged: (detection, {payload: changes}) => {
      Object.assign(detection, changes);
    },
  },
});

export const {detectionStatusChanged} = detectionSlice.actions;
