import {MINUTE_MS} from '../../src/domain/time';
import {resumeRestoredConnections} from '../../src/redux/backup/restoreThunks';
import {selectFailure} from '../../src/redux/backup/selectors';
import {connectDrive} from '../../src/redux/backup/setupThunks';
import {completeOnboarding} from '../../src/redux/profile/thunks';
import {deleteAllData} from '../../src/redux/session/thunks';
import {describeFailure} from '../../src/views/backup/describeFailure';
import {addPhoto, backUp, readUserData, restore, setUpBackup} from '../backup/backupApp';
import {createDrive} from '../fakes/createDrive';
import {createPair} from '../simulation/createPair';

const createPairWithDrive = async () => {
  const drive = createDrive();
  const pair = await createPair({services: {fetch: drive.fetch}});
  await setUpBackup(pair.deviceA, drive);
  const recordMoment = async () => {
    await pair.stayTogether(5 * MINUTE_MS);
    await pair.stayApart(25 * MINUTE_MS);
  };
  return {...pair, drive, recordMoment};
};

const createBackedUpPair = async () => {
  const pair = await createPairWithDrive();
  const {deviceA, recordMoment} = pair;
  await recordMoment();
  await addPhoto(deviceA, deviceA.listMoments()[0]);
  expect(await backUp(deviceA)).toBeNull();
  return pair;
};

const deleteAndRestore = async (device, drive) => {
  await device.dispatch(deleteAllData());
  expect(device.listMoments()).toEqual([]);
  await device.dispatch(connectDrive(drive.login));
  await restore(device);
  device.dispatch(completeOnboarding());
};

test('acceptance 10: in airplane mode moments record, and Back up now needs internet', async () => {
  const {deviceA, drive, recordMoment} = await createPairWithDrive();
  drive.isOffline = true;

  await recordMoment();
  await backUp(deviceA);

  expect(deviceA.listMoments()).toHaveLength(1);
  expect(describeFailure(selectFailure(deviceA.getState(), 'drive')).title).toBe(
    'Backup needs internet',
  );
});

test('acceptance 11: after deleting all data, the passphrase restores moments and photos', async () => {
  const {deviceA, drive} = await createBackedUpPair();
  const expectedData = await readUserData(deviceA);

  await deleteAndRestore(deviceA, drive);

  expect(await readUserData(deviceA)).toEqual(expectedData);
});

test('acceptance 11: a wrong passphrase fails, and the existing data is kept', async () => {
  const {deviceA, recordMoment} = await createBackedUpPair();
  await recordMoment();
  const expectedData = await readUserData(deviceA);

  await expect(restore(deviceA, {passphrase: 'wrong passphrase'})).rejects.toMatchObject({
    code: 'WRONG_PASSPHRASE',
  });

  expect(await readUserData(deviceA)).toEqual(expectedData);
});

test('after a restore the pair detect each other once resumed, with no new scan', async () => {
  const {deviceA, deviceB, devices, drive, recordMoment} = await createBackedUpPair();
  const countMoments = () => devices.map(device => device.listMoments().length);
  await deleteAndRestore(deviceA, drive);
  await recordMoment();
  expect(countMoments()).toEqual([1, 1]);

  deviceA.dispatch(resumeRestoredConnections([deviceA.getConnection(deviceB).id]));
  await recordMoment();

  expect(countMoments()).toEqual([2, 2]);
});
