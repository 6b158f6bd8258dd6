// Whatever the app can store has to pass the validation of a restore, and come back unchanged.
import fc from 'fast-check';
import jpeg from 'jpeg-js';
import {MAX_PLACE_NAME_LENGTH} from '../../src/domain/places';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../src/domain/text';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {awardFirstPosterBadge} from '../../src/redux/badges/thunks';
import {coverChosen} from '../../src/redux/books/slice';
import {createMyCode, scanPairingCode} from '../../src/redux/connections/pairingThunks';
import {connectionChanged} from '../../src/redux/connections/slice';
import {
  choosePicture,
  pauseConnection,
  removeConnection,
  resumeConnection,
  saveNickname,
} from '../../src/redux/connections/thunks';
import {greetingRecorded} from '../../src/redux/greetings/slice';
import {recordClip} from '../../src/redux/media/clipThunks';
import {addPhotos} from '../../src/redux/media/photoThunks';
import {addMissedMoment, editMomentTimes} from '../../src/redux/moments/correctionThunks';
import {deleteMoment, saveNote, toggleFavorite} from '../../src/redux/moments/thunks';
import {addLocationPoint, namePoint} from '../../src/redux/places/thunks';
import {setDetectionEnabled, setNotificationsEnabled} from '../../src/redux/profile/thunks';
import {evaluateDeadlines} from '../../src/redux/session/thunks';
import {settingsChanged} from '../../src/redux/settings/slice';
import {createPeerCode} from '../factories/createTestApp';
import {backUp, createAppWithHistory, createFreshApp, readUserData, restore} from './backupApp';

const JPEG_BYTES = jpeg.encode({width: 1, height: 1, data: new Uint8Array(4)}).data;

const restoreOnNewPhone = async app => {
  expect(await backUp(app)).toBeNull();
  const newApp = await createFreshApp(app.drive, {startTimeMs: app.services.clock.now()});
  await restore(newApp);
  await newApp.launchApp();
  return newApp;
};

const addPicture = (app, connectionId) => {
  app.fakes.photoPicker.nextPhotos = [JPEG_BYTES];
  return app.dispatch(choosePicture(connectionId, 'gallery'));
};

const addClip = (app, momentId) =>
  Promise.all([
    app.dispatch(recordClip(momentId, {signal: new AbortController().signal, onProgress() {}})),
    app.advanceTime(10 * SECOND_MS),
  ]);

const addPlace = async (app, momentId, name) => {
  const point = await app.dispatch(addLocationPoint(momentId));
  app.dispatch(namePoint(momentId, point.id, name));
};

const createRange = (startMs, durationMs, offsetMinutes) => ({
  start: {timeMs: startMs, offsetMinutes},
  end: {timeMs: startMs + durationMs, offsetMinutes},
});

test('every field survives a backup, a restore on a new phone and a restart', async () => {
  const {app, connectionId, moment, photos} = await createAppWithHistory();
  const nowMs = app.services.clock.now();
  const changes = {isMuted: true, isHidden: true, findAllowed: false};
  app.dispatch(connectionChanged({connectionId, changes}));
  app.dispatch(saveNickname(connectionId, 'May'));
  await addPicture(app, connectionId);
  app.dispatch(addMissedMoment(connectionId, createRange(nowMs - DAY_MS, HOUR_MS, 345)));
  app.dispatch(toggleFavorite(moment.id));
  await addClip(app, moment.id);
  await addPlace(app, moment.id, 'Corner café');
  app.dispatch(coverChosen({monthKey: '2026-10', mediaId: photos[1].id}));
  app.dispatch(awardFirstPosterBadge());
  app.dispatch(greetingRecorded({id: 'hi', connectionId, direction: 'sent', at: nowMs}));
  app.dispatch(settingsChanged({colorScheme: 'dark', textScale: 1.3, appLockEnabled: true}));
  app.dispatch(setDetectionEnabled(false));
  app.dispatch(setNotificationsEnabled(false));

  const newApp = await restoreOnNewPhone(app);

  const {profile, settings, badges, highlight, greetings} = app.getState();
  expect(await readUserData(newApp)).toEqual(await readUserData(app));
  expect(newApp.getState()).toMatchObject({
    profile: {...profile, isOnboarded: false},
    settings,
    badges,
    highlight,
    greetings,
  });
});

// The longest emoji, a lone surrogate, and text in both directions.
const GRAPHEMES = ['🧑🏻‍❤️‍💋‍🧑🏼', '\ud83d', 'ش', '"'];

const scanPeer = (app, name, connectionId) => {
  const profileId = app.getState().connections[connectionId]?.pairing?.peerProfileId;
  const peerCode = createPeerCode({name, profileId});
  return app.dispatch(
    scanPairingCode({myCode: app.dispatch(createMyCode()), peerCode, connectionId}),
  );
};

const ACTIONS = {
  scanNewPeer: ({app, grapheme}) => scanPeer(app, grapheme.repeat(20)),
  reconnect: ({app, connection}) => scanPeer(app, 'Maya', connection.id),
  stayTogether: ({app, connection, index}) =>
    app.stayTogether(connection.id, (index % 4) * MINUTE_MS),
  advanceTime: ({app}) => app.advanceTime(11 * MINUTE_MS),
  setClock: ({app, shiftMs}) => {
    app.phone.updateSettings({clockOffsetMs: shiftMs});
    app.dispatch(evaluateDeadlines());
  },
  pause: ({app, connection}) => app.dispatch(pauseConnection(connection.id)),
  resume: ({app, connection}) => app.dispatch(resumeConnection(connection.id)),
  remove: ({app, connection, index}) =>
    app.dispatch(removeConnection(connection.id, {keepMoments: index % 3 > 0})),
  saveNickname: ({app, connection, grapheme}) =>
    app.dispatch(saveNickname(connection.id, grapheme.repeat(MAX_NAME_LENGTH))),
  // A pending connection has no Person screen.
  addPicture: ({app, connection}) =>
    connection.state !== 'pending' && addPicture(app, connection.id),
  addMissedMoment: ({app, connection, range}) =>
    app.dispatch(addMissedMoment(connection.id, range)),
  editTimes: ({app, moment, range}) => app.dispatch(editMomentTimes(moment.id, range)),
  deleteMoment: ({app, moment}) => app.dispatch(deleteMoment(moment.id)),
  saveNote: ({app, moment, grapheme}) =>
    app.dispatch(saveNote(moment.id, grapheme.repeat(MAX_NOTE_LENGTH))),
  addPhoto: ({app, moment}) => {
    app.fakes.photoPicker.nextPhotos = [JPEG_BYTES];
    return app.dispatch(addPhotos(moment.id, 'gallery'));
  },
  addClip: ({app, moment}) => addClip(app, moment.id),
  addPlace: ({app, moment, position, grapheme}) => {
    app.fakes.locator.position = position;
    return addPlace(app, moment.id, grapheme.repeat(MAX_PLACE_NAME_LENGTH));
  },
  relaunch: ({app}) => app.launchApp(),
};

const REFUSAL_CODES = ['NOT_CONNECTED', 'ONGOING', 'OVERLAP', 'LIMIT_REACHED', 'MOMENT_DELETED'];

const createNumberArbitrary = (min, max) => fc.double({min, max, noNaN: true});

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  index: fc.nat(100),
  grapheme: fc.constantFrom(...GRAPHEMES),
  shiftMs: fc.constantFrom(0, -5 * MINUTE_MS, HOUR_MS, -40 * DAY_MS, -20_000 * DAY_MS),
  ageMs: fc.integer({min: 4 * DAY_MS, max: 30_000 * DAY_MS}),
  durationMs: fc.integer({min: MINUTE_MS, max: 4 * DAY_MS}),
  offsetMinutes: fc.constantFrom(-720, -210, 0, 345, 765, 840),
  position: fc.record({
    lat: createNumberArbitrary(-90, 90),
    lng: createNumberArbitrary(-180, 180),
    accuracyM: createNumberArbitrary(-1, 1e7),
  }),
});

const runStep = async (app, step) => {
  const pickItem = items => items[step.index % items.length];
  const connection = pickItem(Object.values(app.getState().connections));
  const moment = pickItem(app.listMoments());
  if (!connection || !moment) {
    const connectionId = await app.addConnection();
    await app.stayTogether(connectionId, 2 * MINUTE_MS);
    return;
  }
  const startMs = app.services.clock.now() - step.ageMs;
  const range = createRange(startMs, step.durationMs, step.offsetMinutes);
  try {
    await ACTIONS[step.actionName]({...step, app, connection, moment, range});
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) {
      throw error;
    }
  }
};

test('any state that actions reach restores, with every closed moment and file', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 30, maxLength: 60}), async steps => {
      const {app} = await createAppWithHistory();
      for (const step of steps) {
        await runStep(app, step);
      }

      const newApp = await restoreOnNewPhone(app);

      const closedMoments = app.listMoments().filter(moment => moment.state === 'closed');
      expect(newApp.listMoments()).toEqual(expect.arrayContaining(closedMoments));
      expect((await readUserData(newApp)).mediaHashes).toEqual(
        (await readUserData(app)).mediaHashes,
      );
    }),
    {numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 25), seed: Number(process.env.FUZZ_SEED ?? 1)},
  ));
