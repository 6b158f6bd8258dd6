import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {getBadgeProgress, STYLE_UNLOCK_BADGE, summarizeBadgeMonth} from '../../domain/badges';
import {selectMonths} from '../moments/selectors';
import {selectTimelineConnections} from '../timeline/selectors';

const selectBadges = state => state.badges;

/** The earned badge, or null. An overall badge has a null `connectionId`. */
export const selectBadge = (state, badgeId, connectionId) =>
  selectBadges(state).find(badge => badge.id === badgeId && badge.connectionId === connectionId) ??
  null;

export const selectConnectionBadges = createSelector(
  [selectBadges, (state, connectionId) => connectionId],
  (badges, connectionId) => badges.filter(badge => badge.connectionId === connectionId),
);

/** The badges that await their celebration. */
export const selectNewBadges = createSelector([selectBadges], badges =>
  badges.filter(badge => badge.isNew),
);

const getBadgeMonth = weakMapMemoize(summarizeBadgeMonth);

/** The `months` of a connection's badge history; see src/domain/badges.js. */
export const selectBadgeMonths = createSelector([selectMonths], months =>
  months
    .map(({moments, monthKey}) => getBadgeMonth(moments, monthKey))
    .filter(month => month.moments.length > 0)
    .reverse(),
);

export const selectAreStylesUnlocked = state =>
  selectBadges(state).some(badge => badge.id === STYLE_UNLOCK_BADGE.id);

/** The progress toward STYLE_UNLOCK_BADGE of the connection that is closest to it. */
export const selectStyleUnlockProgress = state =>
  Math.max(
    0,
    ...selectTimelineConnections(state).map(({id}) =>
      getBadgeProgress(STYLE_UNLOCK_BADGE, {months: selectBadgeMonths(state, id)}),
    ),
  );
