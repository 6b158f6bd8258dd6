import {createSelector} from '@reduxjs/toolkit';
import {getGreetingWaitMs, MAX_GREETINGS_PER_DIRECTION} from '../../domain/greetings';
import {selectCanExchangeMessages} from '../detection/messageSelectors';
import {selectIsNearby} from '../presence/selectors';

export const selectGreetings = state => state.greetings;

/** Newest first. */
export const selectRecentGreetings = createSelector(
  [selectGreetings, (state, connectionId) => connectionId],
  (greetings, connectionId) =>
    greetings
      .filter(greeting => greeting.connectionId === connectionId)
      .slice(-MAX_GREETINGS_PER_DIRECTION)
      .reverse(),
);

const selectSayHiWaitMs = (state, connectionId, nowMs) =>
  getGreetingWaitMs(selectGreetings(state), {connectionId, direction: 'sent'}, nowMs);

export const selectIsSendingHi = (state, connectionId) =>
  state.greetingActivity.isSendingByConnectionId[connectionId] ?? false;

export const selectCanSayHi = (state, connectionId, nowMs) =>
  selectCanExchangeMessages(state, connectionId) &&
  selectIsNearby(state, connectionId, nowMs) &&
  selectSayHiWaitMs(state, connectionId, nowMs) === 0;

export const selectUnseenGreeting = state => state.greetingActivity.unseenGreetings[0] ?? null;
