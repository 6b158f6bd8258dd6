import {createFastCrypto, setUpBackup} from '../backup/backupApp';
import {createDrive} from '../fakes/createDrive';

const WRITE_METHODS = {
  keyValueStore: ['setMany', 'removeMany'],
  secretStore: ['set', 'remove'],
  fileStore: ['writeBytes', 'move', 'remove'],
};

/** Returns what the user added, `{note, photoCount}` by moment id. */
export const readEdits = device =>
  Object.fromEntries(
    device
      .listMoments()
      .filter(moment => moment.note !== null || moment.media.length > 0)
      .map(moment => [moment.id, {note: moment.note, photoCount: moment.media.length}]),
  );

const injectFaults = (phone, device) => {
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const write = device.fakes[serviceName][methodName];
      device.fakes[serviceName][methodName] = async (...parameters) => {
        const writeMode = methodName === 'setMany' ? phone.writeMode : 'working';
        if (writeMode !== 'rejected') {
          await write(...parameters);
        }
        if (phone.onWrite?.()) {
          await new Promise(() => {});
        }
        if (writeMode !== 'working') {
          throw Object.assign(new Error(`Injected fault: ${writeMode}`), {isInjected: true});
        }
      };
    }
  }
};

/** A simulated device, its injected faults, and the edits that it is expected to hold. */
export const createModelPhone = async (simulation, {displayName, platform}) => {
  const drive = createDrive();
  const device = await simulation.addDevice({
    displayName,
    platform,
    services: {fetch: drive.fetch},
  });
  device.fakes.crypto.derivePbkdf2Key = createFastCrypto().derivePbkdf2Key;
  const {reportError} = device.fakes;
  device.fakes.reportError = error => error.isInjected || reportError(error);
  await device.killProcess();
  await device.launchApp();
  await setUpBackup(device, drive);

  const phone = {
    device,
    /** 'working', 'rejected' or 'appliedButRejected'. */
    writeMode: 'working',
    /** Called after each write. If it returns true, that write never settles. */
    onWrite: null,
    edits: {},
    /** The last edits known to be stored, followed by each later version. */
    possiblyStoredEdits: [{}],
    /** The edits that the drive's newest commit can hold. */
    possiblyBackedUpEdits: [],

    setEdits: edits => {
      phone.edits = edits;
      phone.possiblyStoredEdits.push(edits);
    },
  };
  injectFaults(phone, device);
  return phone;
};
