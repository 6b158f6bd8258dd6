import {createRestoredState} from '../../backup/restoredState';
import {getPairingSecretName} from '../../storage/secrets';
import {storeBackupKey} from './backupKey';
import {selectBackup} from './selectors';
import {INITIAL_BACKUP, listBackupSecretNames} from './slice';

const listRemovedConnectionIds = state => [
  ...selectBackup(state).deletedConnectionIds.filter(id => !(id in state.connections)),
  ...Object.keys(state.connections).filter(id => state.connections[id].state === 'removed'),
];

/** The drive link is this phone's own, so its password is copied, not restored. */
const stageDriveLink = async ({storage}, generation, drive, {source, cipher, commit}) => {
  await generation.addSecret(drive.secretName, storage.getSecret(drive.secretName) ?? '');
  return source === 'drive'
    ? {...drive, committedSalts: [cipher.backupKey.saltHex], lastBackupAt: commit.createdAt}
    : {...drive, committedSalts: [], lastBackupAt: null};
};

/** Writes the secrets of `content` to `generation`, and resolves to the state to store in it. */
export const stageState = async (context, generation, {backup, content}, currentState) => {
  const {crypto} = context;
  const {drive, isDailyEnabled} = selectBackup(currentState);
  const removedConnectionIds = listRemovedConnectionIds(currentState);
  const state = createRestoredState(content, currentState, removedConnectionIds);

  const pausedConnections = Object.values(state.connections).filter(({secretId}) => secretId);
  for (const {secretId} of pausedConnections) {
    const secret = JSON.stringify(content.secrets[secretId]);
    await generation.addSecret(getPairingSecretName(secretId), secret);
  }

  const links = {
    key: await storeBackupKey(generation, crypto, backup.cipher.backupKey),
    drive: drive && (await stageDriveLink(context, generation, drive, backup)),
  };
  return {
    ...state,
    backup: {
      ...INITIAL_BACKUP,
      ...links,
      secretNames: listBackupSecretNames(links),
      // With a new writerId, restoring an older file cannot silently replace a newer drive backup.
      writerId: crypto.randomUuid(),
      restoredCommitId: backup.commit.id,
      lastBackup: {createdAt: backup.commit.createdAt, destination: backup.source},
      isDailyEnabled,
      deletedConnectionIds: removedConnectionIds,
      resumeChoice: {
        suggestedIds: pausedConnections
          .map(({id}) => id)
          .filter(id => content.state.connections[id].state === 'active'),
      },
    },
  };
};
