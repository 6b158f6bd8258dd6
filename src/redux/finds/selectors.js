import {createSelector} from '@reduxjs/toolkit';
import {getCloseness} from '../../domain/closeness';
import {isRunning} from '../../domain/finds';

export const selectFindsById = state => state.finds;

export const selectFind = (state, connectionId) => state.finds[connectionId] ?? null;

export const selectRunningFinds = createSelector([selectFindsById], finds =>
  Object.values(finds).filter(isRunning),
);

/** The request that the user was asked first and has not answered, or null. */
export const selectUnansweredFind = createSelector(
  [selectRunningFinds],
  finds =>
    finds
      .filter(find => find.isAwaitingUser)
      .sort((first, second) => first.promptedAt - second.promptedAt)[0] ?? null,
);

/** The result of getCloseness, or null unless the session is active. */
export const selectCloseness = (state, connectionId, nowMs) => {
  const find = selectFind(state, connectionId);
  return find?.state === 'active'
    ? getCloseness(state.findSignals[connectionId] ?? null, find.startedAt, nowMs)
    : null;
};
