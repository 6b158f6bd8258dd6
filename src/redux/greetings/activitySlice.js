import {createSlice} from '@reduxjs/toolkit';
import {GREETING_INTERVAL_MS} from '../../domain/greetings';
import {connectionDeleted} from '../connections/slice';
import {clockTicked, stateLoaded} from '../lifecycleActions';
import {greetingRecorded} from './slice';

const removeUnseen = (activity, predicate) => {
  if (activity.unseenGreetings.some(predicate)) {
    activity.unseenGreetings = activity.unseenGreetings.filter(greeting => !predicate(greeting));
  }
};

/** The greetings that are being sent, and the received ones still to show. It is never stored. */
export const greetingActivitySlice = createSlice({
  name: 'greetingActivity',
  initialState: {isSendingByConnectionId: {}, unseenGreetings: []},
  reducers: {
    greetingSendingChanged: (activity, {payload: {connectionId, isSending}}) => {
      activity.isSendingByConnectionId[connectionId] = isSending;
    },
    greetingSeen: (activity, {payload: greetingId}) =>
      removeUnseen(activity, ({id}) => id === greetingId),
  },
  extraReducers: builder => {
    builder
      .addCase(greetingRecorded, (activity, {payload: greeting}) => {
        if (greeting.direction === 'received') {
          activity.unseenGreetings.push(greeting);
        }
      })
      .addCase(clockTicked, (activity, {payload: nowMs}) =>
        removeUnseen(activity, ({at}) => nowMs - at >= GREETING_INTERVAL_MS),
      )
      .addCase(connectionDeleted, (activity, {payload: deletedId}) =>
        removeUnseen(activity, ({connectionId}) => connectionId === deletedId),
      )
      .addCase(stateLoaded, activity => removeUnseen(activity, () => true));
  },
});

export const {greetingSendingChanged, greetingSeen} = greetingActivitySlice.actions;
