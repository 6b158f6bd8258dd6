// Each action takes `{simulation, phone, peer, random}`. One that changes what the user added
// updates the phone's expected edits before its first write, because a kill can interrupt it.
import jpeg from 'jpeg-js';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {resumeRestoredConnections} from '../../src/redux/backup/restoreThunks';
import {pauseConnection, resumeConnection} from '../../src/redux/connections/thunks';
import {addPhotos} from '../../src/redux/media/photoThunks';
import {removeMedia} from '../../src/redux/media/thunks';
import {addMissedMoment, editMomentTimes} from '../../src/redux/moments/correctionThunks';
import {deleteMoment, saveNote} from '../../src/redux/moments/thunks';
import {backUp, restore} from '../backup/backupApp';
import {readEdits} from './createModelPhone';

const JPEG_BYTES = jpeg.encode({width: 1, height: 1, data: new Uint8Array(4)}).data;
const CORRECTION_REFUSALS = ['ONGOING', 'OVERLAP'];

export const pickItem = (random, items) => items[random.nextInteger(0, items.length - 1)];

const withRandomMoment = runAction => context => {
  const moment = pickItem(context.random, context.phone.device.listMoments());
  return moment && runAction(context, moment);
};

const changeEdit = (phone, momentId, getChanges) => {
  const {[momentId]: previousEdit = {note: null, photoCount: 0}, ...edits} = phone.edits;
  const edit = {...previousEdit, ...getChanges(previousEdit)};
  phone.setEdits(
    edit.note === null && edit.photoCount === 0 ? edits : {...edits, [momentId]: edit},
  );
};

const correctTimes = ({phone: {device}, random}, createThunk) => {
  const maxAgeMs = pickItem(random, [HOUR_MS, 40 * DAY_MS]);
  const endMs = device.services.clock.now() - random.nextInteger(0, maxAgeMs);
  const startMs = endMs - random.nextInteger(2 * MINUTE_MS, HOUR_MS);
  const [start, end] = [startMs, endMs].map(timeMs => ({timeMs, offsetMinutes: 0}));
  try {
    device.dispatch(createThunk({start, end}));
  } catch (error) {
    expect(CORRECTION_REFUSALS).toContain(error.code);
  }
};

export const USER_ACTIONS = {
  saveNote: withRandomMoment(({phone, random}, {id}) => {
    const note = `Note ${random.nextInteger(0, 1e6)}`;
    changeEdit(phone, id, () => ({note}));
    phone.device.dispatch(saveNote(id, note));
  }),

  addPhoto: withRandomMoment(({phone}, {id}) => {
    changeEdit(phone, id, edit => ({photoCount: edit.photoCount + 1}));
    phone.device.fakes.photoPicker.nextPhotos = [JPEG_BYTES];
    return phone.device.dispatch(addPhotos(id, 'gallery'));
  }),

  removePhoto: ({phone}) => {
    const moment = phone.device.listMoments().find(({media}) => media.length > 0);
    if (moment) {
      changeEdit(phone, moment.id, edit => ({photoCount: edit.photoCount - 1}));
      phone.device.dispatch(removeMedia(moment.id, moment.media[0].id));
    }
  },

  deleteMoment: withRandomMoment(({phone}, {id}) => {
    changeEdit(phone, id, () => ({note: null, photoCount: 0}));
    return phone.device.dispatch(deleteMoment(id));
  }),

  addMissedMoment: context => {
    const {id} = context.phone.device.getConnection(context.peer.device);
    correctTimes(context, range => addMissedMoment(id, range));
  },

  editTimes: withRandomMoment((context, {id}) =>
    correctTimes(context, range => editMomentTimes(id, range)),
  ),

  togglePause: ({phone: {device}, peer}) => {
    const {id, state} = device.getConnection(peer.device);
    device.dispatch(state === 'paused' ? resumeConnection(id) : pauseConnection(id));
  },

  backUp: async ({phone}) => {
    phone.possiblyBackedUpEdits.push(phone.edits);
    if ((await backUp(phone.device)) === null) {
      phone.possiblyBackedUpEdits = [phone.edits];
    }
  },

  restore: async ({phone}) => {
    const {device, possiblyBackedUpEdits} = phone;
    if (device.getState().backup.lastBackup === null) {
      return;
    }
    phone.possiblyStoredEdits.push(...possiblyBackedUpEdits);
    try {
      await restore(device);
    } catch (error) {
      expect(error.isInjected).toBe(true);
      return;
    }
    expect(possiblyBackedUpEdits).toContainEqual(readEdits(device));
    phone.setEdits(readEdits(device));
    device.dispatch(resumeRestoredConnections(Object.keys(device.getState().connections)));
  },
};

const relaunchApp = async phone => {
  await phone.device.killProcess();
  await phone.device.launchApp();
  expect(phone.possiblyStoredEdits).toContainEqual(readEdits(phone.device));
  phone.edits = readEdits(phone.device);
  phone.possiblyStoredEdits = [phone.edits];
};

export const ENVIRONMENT_ACTIONS = {
  advanceTime: ({simulation, random}) =>
    simulation.advanceTime(random.nextInteger(0, 25 * MINUTE_MS)),

  changeDistance: ({simulation, phone, peer, random}) =>
    simulation.setDistance(
      phone.device,
      peer.device,
      pickItem(random, ['near', 'near', 'outOfRange']),
    ),

  changeClock: ({phone, random}) =>
    phone.device.setClockOffset(pickItem(random, [0, 0, 0, -5, 5, -14, 14, -120, 120]) * MINUTE_MS),

  changeWriteMode: ({phone, random}) => {
    phone.writeMode = pickItem(random, ['working', 'working', 'rejected', 'appliedButRejected']);
  },

  killProcess: ({phone}) => relaunchApp(phone),

  killProcessDuringAction: async context => {
    const {simulation, phone, random} = context;
    let remainingWriteCount = random.nextInteger(1, 6);
    const interruption = new Promise(resolve => {
      phone.onWrite = () => {
        remainingWriteCount -= 1;
        if (remainingWriteCount <= 0) {
          resolve();
        }
        return remainingWriteCount <= 0;
      };
    });
    await Promise.race([pickItem(random, Object.values(USER_ACTIONS))(context), interruption]);
    await simulation.advanceTime(0);
    phone.onWrite = null;
    await relaunchApp(phone);
  },
};
