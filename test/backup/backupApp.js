import nodeCrypto, {createHash, randomBytes, randomUUID} from 'node:crypto';
import {createCrypto} from '../../src/native/createCrypto';
import {backUpTo} from '../../src/redux/backup/backupThunks';
import {findBackups, pickBackupFile, restoreBackup} from '../../src/redux/backup/restoreThunks';
import {selectFailure} from '../../src/redux/backup/selectors';
import {connectDrive, setPassphrase} from '../../src/redux/backup/setupThunks';
import {driveConnected} from '../../src/redux/backup/slice';
import {momentSaved} from '../../src/redux/moments/slice';
import {listMediaRows} from '../../src/storage/references';
import {getPairingSecretName} from '../../src/storage/secrets';
import {createPhotoRow} from '../factories/createClosedMoment';
import {createTestApp} from '../factories/createTestApp';
import {createDrive} from '../fakes/createDrive';

export const PASSPHRASE = 'correct horse battery';

// 600,000 iterations for each of hundreds of restores would take minutes. The fixture test and the
// acceptance tests use the real function.
export const createFastCrypto = () => {
  const crypto = createCrypto(nodeCrypto);
  const derivePbkdf2Key = ({iterationCount, ...input}) =>
    crypto.derivePbkdf2Key({...input, iterationCount: Math.ceil(iterationCount / 600_000)});
  return {...crypto, derivePbkdf2Key};
};

/** Starts an app that can reach `drive`, with no drive link and no passphrase. */
export const createBackupApp = async ({drive = createDrive(), services, ...options} = {}) => {
  const app = await createTestApp({
    ...options,
    services: {fetch: drive.fetch, crypto: createFastCrypto(), ...services},
  });
  return Object.assign(app, {drive});
};

/** Starts a fresh install, before onboarding, that is connected to `drive`. */
export const createFreshApp = async (drive, options) => {
  const app = await createBackupApp({drive, isOnboarded: false, ...options});
  await app.dispatch(connectDrive(drive.login));
  return app;
};

/** Links a real server, whose `http:` address on loopback the address parser would refuse. */
export const linkServer = async (app, {url, username, password}) => {
  const secretName = `drivePassword.${randomUUID()}`;
  await app.services.storage.addSecret(secretName, password);
  app.dispatch(driveConnected({url, username, secretName}));
};

export const setUpBackup = async (app, drive = app.drive) => {
  await app.dispatch(connectDrive(drive.login));
  await app.dispatch(setPassphrase(PASSPHRASE, PASSPHRASE));
};

const findMoment = (app, momentId) =>
  Object.values(app.getState().moments)
    .flat()
    .find(moment => moment.id === momentId);

export const changeMoment = (app, {id}, changes) =>
  app.dispatch(momentSaved({moment: {...findMoment(app, id), ...changes}}));

export const addPhoto = async (app, moment, bytes = randomBytes(100)) => {
  const row = createPhotoRow({byteCount: bytes.length});
  await app.services.storage.writeMediaFile(row.fileName, bytes);
  changeMoment(app, moment, {media: [...findMoment(app, moment.id).media, row]});
  return row;
};

export const deletePhoto = async (app, moment, row) => {
  const media = findMoment(app, moment.id).media.filter(({id}) => id !== row.id);
  changeMoment(app, moment, {media});
  await app.services.storage.deleteAfterWrite({fileNames: [row.fileName]});
};

/** Starts an app with a passphrase, a drive link, one person and moments in two months. */
export const createAppWithHistory = async ({photoByteCounts = [100, 200], ...options} = {}) => {
  const app = await createBackupApp(options);
  const connectionId = await app.addConnection('Maya');
  app.addMoment({connectionId, startAt: '2026-09-05T12:00:00Z', note: 'Picnic by the river'});
  const moment = app.addMoment({connectionId, startAt: '2026-10-10T12:00:00Z'});
  const photos = [];
  for (const byteCount of photoByteCounts) {
    photos.push(await addPhoto(app, moment, randomBytes(byteCount)));
  }
  await setUpBackup(app);
  return {app, drive: app.drive, connectionId, moment, photos};
};

/** Resolves to the failure's code, or null after a success. */
export const backUp = async (app, destination = 'drive') =>
  (await app.dispatch(backUpTo(destination)))
    ? null
    : (selectFailure(app.getState(), destination)?.code ?? 'CANCELED');

export const saveFile = async app => {
  await backUp(app, 'file');
  return app.fakes.documentPicker.savedFiles.at(-1).bytes;
};

/** Restores the newest backup of the drive or, with `fileBytes`, that file. */
export const restore = async (app, {passphrase = PASSPHRASE, fileBytes, ...confirmations} = {}) => {
  app.fakes.documentPicker.nextFileBytes = fileBytes ?? null;
  const filePath = await app.dispatch(pickBackupFile());
  const [backup] = await app.dispatch(findBackups({filePath, passphrase}));
  return app.dispatch(
    restoreBackup(backup, {
      confirmReplacement: () => true,
      confirmPartialRestore: () => false,
      ...confirmations,
    }),
  );
};

/** The data that a restore has to reproduce: records, media bytes and pairing secrets. */
export const readUserData = async app => {
  const {storage, fileStore} = app.services;
  const {profile, connections, moments, places, books} = app.getState();
  const mediaHashes = {};
  for (const {fileName} of listMediaRows({moments, connections})) {
    const bytes = await fileStore.readBytes(storage.getMediaPath(fileName));
    mediaHashes[fileName] = createHash('sha256').update(bytes).digest('hex');
  }
  const people = Object.values(connections).map(({state, ...connection}) => ({
    ...connection,
    secret: storage.getSecret(getPairingSecretName(connection.secretId)),
  }));
  return {profileId: profile?.id, people, moments, places, books, mediaHashes};
};

/** Resolves to the data that a fresh install restores from `drive`. */
export const readDriveData = async (drive, options) => {
  const app = await createFreshApp(drive);
  await restore(app, options);
  return readUserData(app);
};

export const listChunkNames = drive =>
  [...drive.blobs.keys()].filter(name => !name.includes('/commits/'));

export const listCommitNames = drive =>
  [...drive.blobs.keys()].filter(name => name.includes('/commits/'));

export const listUploadedNames = drive =>
  drive.requests.filter(({method}) => method === 'PUT').map(({name}) => name);
