import {CodedError} from '../domain/CodedError';
import {decryptCommit, splitHeader} from './commit';
import {runConcurrently} from './concurrency';
import {decodeHeader} from './header';

const ROOT_DIRECTORY = 'Nearkeep/';
const CHUNK_DIRECTORY_NAMES = [...'0123456789abcdef'];
const LISTING_CONCURRENCY = 8;

// Anything else in a backup's directory, such as the .DS_Store of a sync client, is ignored.
const HEX_NAME_PATTERN = /^[\da-f]{32}$/;
const COMMIT_NAME_PATTERN = /^\d{8}$/;

export const listSalts = async target =>
  (await target.listBlobs(ROOT_DIRECTORY))
    .filter(({name, isDirectory}) => isDirectory && HEX_NAME_PATTERN.test(name))
    .map(({name}) => name);

/** The objects of the backup with the salt `saltHex` on `target`. */
export const openDriveDirectory = (target, saltHex) => {
  const directory = `${ROOT_DIRECTORY}${saltHex}/`;
  const commitDirectory = `${directory}commits/`;
  const getCommitPath = commitName => commitDirectory + commitName;

  const readCommit = async (commitName, getCipher) => {
    const parts = splitHeader((await target.get(getCommitPath(commitName))) ?? new Uint8Array());
    if (decodeHeader(parts.header).saltHex !== saltHex) {
      throw new CodedError('DAMAGED', `The salt of commit ${commitName} is not ${saltHex}`);
    }
    const cipher = await getCipher(parts.header);
    return {cipher, commit: decryptCommit(cipher, commitName, parts)};
  };

  return {
    getCommitPath,

    getChunkPath: chunkName => `${directory}${chunkName[0]}/${chunkName}`,

    /** Resolves to the names of the commits, newest first. */
    listCommitNames: async () =>
      (await target.listBlobs(commitDirectory))
        .map(({name}) => name)
        .filter(name => COMMIT_NAME_PATTERN.test(name))
        .sort()
        .reverse(),

    /** Resolves to a Map from the name of each chunk to the size of its object. */
    listChunkSizes: async () => {
      const byteCountsByName = new Map();
      await runConcurrently(CHUNK_DIRECTORY_NAMES, LISTING_CONCURRENCY, async directoryName => {
        for (const {name, byteCount} of await target.listBlobs(`${directory}${directoryName}/`)) {
          if (HEX_NAME_PATTERN.test(name) && name.startsWith(directoryName)) {
            byteCountsByName.set(name, byteCount);
          }
        }
      });
      return byteCountsByName;
    },

    /**
     * Resolves to `{cipher, commit}` of the first of `commitNames` that authenticates, or else to
     * `{errorCode}`. An interrupted upload can leave a partial commit after a complete one.
     */
    readNewestCommit: async (commitNames, getCipher) => {
      let errorCode = commitNames.length === 0 ? 'NO_BACKUP' : 'DAMAGED';
      for (const commitName of commitNames) {
        try {
          return await readCommit(commitName, getCipher);
        } catch (error) {
          if (error.code === 'NEWER_VERSION') {
            return {errorCode: error.code};
          } else if (error.code === 'WRONG_PASSPHRASE') {
            errorCode = error.code;
          } else if (error.code !== 'DAMAGED' && error.code !== 'NOT_A_BACKUP') {
            throw error;
          }
        }
      }
      return {errorCode};
    },

    /** The commits go first, so that an interruption leaves no commit with missing chunks. */
    remove: async () => {
      await target.removeBlob(commitDirectory);
      await target.removeBlob(directory);
    },
  };
};
