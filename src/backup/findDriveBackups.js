import {CodedError} from '../domain/CodedError';
import {deriveCipher} from './commit';
import {listSalts, openDriveDirectory} from './driveDirectory';

// With several directories, the first of these that any of them gives is the one to report.
const ERROR_CODES_BY_PRIORITY = ['NEWER_VERSION', 'WRONG_PASSPHRASE', 'DAMAGED'];

/**
 * Resolves to the backups on `target` that `passphrase` opens, newest first, each as
 * `{cipher, commit, source, createObjectReader}`. Rejects if there is none.
 */
export const findDriveBackups = async ({target, crypto}, passphrase) => {
  const backups = [];
  const errorCodes = [];
  for (const saltHex of await listSalts(target)) {
    const directory = openDriveDirectory(target, saltHex);
    const {cipher, commit, errorCode} = await directory.readNewestCommit(
      await directory.listCommitNames(),
      header => deriveCipher(crypto, passphrase, header),
    );
    if (commit) {
      // The restore is a later operation, with its own target.
      const createObjectReader = context => chunk =>
        context.target.get(directory.getChunkPath(chunk.name));
      backups.push({cipher, commit, source: 'drive', createObjectReader});
    } else {
      errorCodes.push(errorCode);
    }
  }

  if (backups.length === 0) {
    const code = ERROR_CODES_BY_PRIORITY.find(candidate => errorCodes.includes(candidate));
    throw new CodedError(code ?? 'NO_BACKUP', `None of ${errorCodes.length} directories opened`);
  }
  return backups.sort((first, second) => second.commit.createdAt - first.commit.createdAt);
};
