import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {listPhotos} from '../../domain/moments';
import {DAY_MS} from '../../domain/time';
import {selectMomentsByMonth, selectMonthKeys} from '../moments/selectors';
import {selectProfile} from '../profile/selectors';

const OFFER_INTERVAL_MS = 30 * DAY_MS;

export const selectBackup = state => state.backup;

export const selectDrive = state => state.backup.drive;

export const selectHasPassphrase = state => state.backup.key !== null;

export const selectLastBackup = state => state.backup.lastBackup;

export const selectResumeChoice = state => state.backup.resumeChoice;

export const selectOperation = state => state.backupActivity.operation;

export const selectProgress = state => state.backupActivity.progress;

export const selectFailure = (state, destination) =>
  state.backupActivity.failures[destination] ?? null;

/** The drive's directories under earlier passphrases, once the current one has a commit. */
export const selectPreviousSalts = createSelector([selectBackup], ({drive, key}) =>
  drive?.committedSalts.includes(key?.saltHex)
    ? drive.committedSalts.filter(saltHex => saltHex !== key.saltHex)
    : [],
);

export const selectHasRecentBackup = (state, nowMs) =>
  nowMs - (selectLastBackup(state)?.createdAt ?? -Infinity) < OFFER_INTERVAL_MS;

const hasNoteOrPhoto = weakMapMemoize(moments =>
  moments.some(moment => moment.note !== null || listPhotos(moment).length > 0),
);

/** Returns why the Timeline offers a backup: 'first', 'overdue', or null if it does not. */
export const selectOfferReason = (state, nowMs) => {
  const {lastBackup, offerDismissedAt} = selectBackup(state);
  const isOlderThanInterval = timeMs => nowMs - timeMs >= OFFER_INTERVAL_MS;
  const isDismissed = offerDismissedAt !== null && !isOlderThanInterval(offerDismissedAt);
  if (isDismissed || selectMonthKeys(state).length === 0) {
    return null;
  }
  if (lastBackup) {
    return selectHasRecentBackup(state, nowMs) ? null : 'overdue';
  }
  const isDue =
    isOlderThanInterval(selectProfile(state).createdAt) ||
    Object.values(selectMomentsByMonth(state)).some(moments => hasNoteOrPhoto(moments));
  return isDue ? 'first' : null;
};
