import {createSlice} from '@reduxjs/toolkit';
import {STYLE_UNLOCK_BADGE} from '../../domain/badges';
import {connectionDeleted} from '../connections/slice';

export const badgesSlice = createSlice({
  name: 'badges',
  initialState: [],
  reducers: {
    // A badge that is already earned takes only the new date, so it is celebrated once.
    badgesEarned: (badges, {payload: earnedBadges}) => {
      for (const badge of earnedBadges) {
        const stored = badges.find(
          ({id, connectionId}) => id === badge.id && connectionId === badge.connectionId,
        );
        if (stored) {
          stored.earnedAt = badge.earnedAt;
        } else {
          badges.push(badge);
        }
      }
    },
    badgesCelebrated: badges => {
      for (const badge of badges) {
        badge.isNew = false;
      }
    },
  },
  extraReducers: builder => {
    // The badge that unlocks poster styles outlives its connection, so that they stay unlocked.
    builder.addCase(connectionDeleted, (badges, {payload: connectionId}) =>
      badges.flatMap(badge => {
        if (badge.connectionId !== connectionId) {
          return badge;
        }
        return badge.id === STYLE_UNLOCK_BADGE.id
          ? {...badge, connectionId: null, isNew: false}
          : [];
      }),
    );
  },
});

export const {badgesEarned, badgesCelebrated} = badgesSlice.actions;
