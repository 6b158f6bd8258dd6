import {createSlice} from '@reduxjs/toolkit';
import {connectionDeleted} from '../connections/slice';

export const INITIAL_BACKUP = {
  writerId: null,
  key: null,
  drive: null,
  secretNames: [],
  restoredCommitId: null,
  lastBackup: null,
  isDailyEnabled: false,
  offerDismissedAt: null,
  deletedConnectionIds: [],
  resumeChoice: null,
};

const createDriveLink = ({url, username, secretName}) => ({
  url,
  username,
  secretName,
  committedSalts: [],
  isSeparateConfirmed: false,
  lastBackupAt: null,
});

export const listBackupSecretNames = ({key, drive}) =>
  [key?.secretName, drive?.secretName].filter(Boolean);

const omitSalt = (drive, saltHex) => drive.committedSalts.filter(other => other !== saltHex);

/** docs/backup.md describes each field. */
export const backupSlice = createSlice({
  name: 'backup',
  initialState: INITIAL_BACKUP,
  reducers: {
    keyCreated: (backup, {payload: {key, writerId}}) => {
      Object.assign(backup, {key, writerId, restoredCommitId: null});
      backup.secretNames = listBackupSecretNames(backup);
      if (backup.drive) {
        backup.drive.lastBackupAt = null;
      }
    },
    driveConnected: (backup, {payload: login}) => {
      const isSameDrive =
        backup.drive?.url === login.url && backup.drive.username === login.username;
      backup.drive = isSameDrive ? {...backup.drive, ...login} : createDriveLink(login);
      backup.secretNames = listBackupSecretNames(backup);
    },
    driveDisconnected: backup => {
      Object.assign(backup, {drive: null, isDailyEnabled: false});
      backup.secretNames = listBackupSecretNames(backup);
    },
    separateBackupChosen: ({drive, key}) => {
      drive.isSeparateConfirmed = true;
      // The directory now belongs to another install, so its deletion must not be offered.
      drive.committedSalts = omitSalt(drive, key.saltHex);
    },
    backupCompleted: (backup, {payload: {writerId, createdAt, destination}}) => {
      // Another writerId means that a restore or a deletion replaced the data during the run.
      if (writerId !== backup.writerId) {
        return;
      }
      backup.lastBackup = {createdAt, destination};
      if (destination === 'drive') {
        const {drive, key} = backup;
        drive.committedSalts = [...omitSalt(drive, key.saltHex), key.saltHex];
        drive.lastBackupAt = createdAt;
      }
    },
    previousBackupResolved: ({drive}, {payload: saltHex}) => {
      drive.committedSalts = omitSalt(drive, saltHex);
    },
    dailyBackupChanged: (backup, {payload: isDailyEnabled}) => {
      backup.isDailyEnabled = isDailyEnabled;
    },
    offerDismissed: (backup, {payload: nowMs}) => {
      backup.offerDismissedAt = nowMs;
    },
    resumeChoiceCompleted: backup => {
      backup.resumeChoice = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(connectionDeleted, (backup, {payload: connectionId}) => {
      if (!backup.deletedConnectionIds.includes(connectionId)) {
        backup.deletedConnectionIds.push(connectionId);
      }
    });
  },
});

export const {
  keyCreated,
  driveConnected,
  driveDisconnected,
  separateBackupChosen,
  backupCompleted,
  previousBackupResolved,
  dailyBackupChanged,
  offerDismissed,
  resumeChoiceCompleted,
} = backupSlice.actions;
