import {Buffer} from 'buffer';
import {CodedError} from '../domain/CodedError';
import {getObjectByteCount} from './chunks';
import {encryptCommit, getCommitName} from './commit';
import {runTransfers} from './concurrency';
import {listSalts, openDriveDirectory} from './driveDirectory';
import {trackProgress} from './progress';
import {writeArchive} from './writeArchive';

const throwIfOtherBackupExists = async (target, ownSaltHex) => {
  for (const saltHex of (await listSalts(target)).filter(name => name !== ownSaltHex)) {
    const directory = openDriveDirectory(target, saltHex);
    const [commitName] = await directory.listCommitNames();
    if (commitName) {
      throw new CodedError('OTHER_BACKUP', `Directory ${saltHex} has a commit`, {
        createdAt: await target.lastModified(directory.getCommitPath(commitName)),
      });
    }
  }
};

const createConflictError = (createdAt = null) =>
  new CodedError('OTHER_WRITER', 'Another install wrote the newest commit', {createdAt});

const assertOwnership = async (context, directory, commitNames) => {
  const {target, cipher, writerId, restoredCommitId, isFirstBackup} = context;
  const {commit, errorCode} = await directory.readNewestCommit(commitNames, () => cipher);
  if (errorCode === 'NEWER_VERSION') {
    throw createConflictError();
  }
  if (commit && commit.writerId !== writerId && commit.id !== restoredCommitId) {
    throw createConflictError(commit.createdAt);
  }
  if (!commit && isFirstBackup) {
    await throwIfOtherBackupExists(target, cipher.backupKey.saltHex);
  }
};

const uploadChunks = async ({target, onProgress}, directory, storedSizes, archive) => {
  // An interrupted PUT can leave a partial object, so a name alone does not prove completeness.
  const chunks = archive.chunks.filter(
    chunk => storedSizes.get(chunk.name) !== getObjectByteCount(chunk),
  );
  const reportChunk = trackProgress(chunks, onProgress);
  await runTransfers(chunks, async chunk => {
    const object = await archive.createObject(chunk);
    if (object) {
      await target.put(directory.getChunkPath(chunk.name), object);
      storedSizes.set(chunk.name, object.length);
    }
    reportChunk(chunk);
  });
};

const writeCommit = async ({target, cipher}, directory, [newestName = '0'], commit) => {
  // An upload can take hours, in which another install can commit and delete chunks.
  const [currentNewestName = '0'] = await directory.listCommitNames();
  if (currentNewestName !== newestName) {
    throw new CodedError('DRIVE_BUSY', `Newest commit changed to ${currentNewestName} during run`);
  }
  const commitName = getCommitName(Number(newestName) + 1);
  const {header, object} = encryptCommit(cipher, commitName, commit);
  await target.put(directory.getCommitPath(commitName), Buffer.concat([header, object]));
  const stored = await directory.readNewestCommit([commitName], () => cipher);
  if (stored.commit?.id !== commit.id) {
    throw new CodedError('DRIVE_ERROR', `Commit ${commitName} did not read back`);
  }
};

const removeObsoleteObjects = async (target, commitPaths, chunkPaths) => {
  try {
    // The commits go first, so that no commit on the drive refers to a missing chunk.
    await runTransfers(commitPaths, target.removeBlob);
    await runTransfers(chunkPaths, target.removeBlob);
  } catch (error) {
    // The new commit is complete, and the next run removes what is left.
    if (!(error instanceof CodedError)) {
      throw error;
    }
  }
};

/**
 * Uploads what changed and resolves to the new commit. `context` is that of `writeArchive`, with
 * `{target, restoredCommitId, isFirstBackup, onProgress}`. Rejects with OTHER_BACKUP or
 * OTHER_WRITER, before any write, if the user has to choose between a restore and a separate backup.
 */
export const backUpToDrive = async context => {
  const {target, cipher} = context;
  const directory = openDriveDirectory(target, cipher.backupKey.saltHex);

  // This request goes alone, because servers lock an account after several with a wrong password.
  const commitNames = await directory.listCommitNames();
  const inspection = Promise.all([
    directory.listChunkSizes(),
    assertOwnership(context, directory, commitNames),
  ]);
  // The shards are encoded while the drive answers. No upload starts before it has.
  const [[storedSizes], {commit, chunks}] = await Promise.all([
    inspection,
    writeArchive(context, archive =>
      inspection.then(([sizes]) => uploadChunks(context, directory, sizes, archive)),
    ),
  ]);
  await writeCommit(context, directory, commitNames, commit);

  const referencedNames = new Set(chunks.map(chunk => chunk.name));
  await removeObsoleteObjects(
    target,
    commitNames.map(directory.getCommitPath),
    [...storedSizes.keys()].filter(name => !referencedNames.has(name)).map(directory.getChunkPath),
  );
  return commit;
};
