import {randomBytes, randomUUID} from 'node:crypto';
import {formatPairingCode} from '../../src/domain/pairingCode';
import {MINUTE_MS} from '../../src/domain/time';
import {
  confirmPairing,
  createMyCode,
  scanPairingCode,
} from '../../src/redux/connections/pairingThunks';
import {momentSaved} from '../../src/redux/moments/slice';
import {recordSighting} from '../../src/redux/presence/recordSighting';
import {completeOnboarding, saveDisplayName} from '../../src/redux/profile/thunks';
import {startApp} from '../../src/startApp';
import {createFakeServices} from '../fakes/createFakeServices';
import {createMedium} from '../simulation/createMedium';
import {createScheduler} from '../simulation/createScheduler';
import {createSimulatedPhone} from '../simulation/createSimulatedPhone';
import {createClosedMoment} from './createClosedMoment';

export const TEST_START_TIME_MS = Date.parse('2026-10-17T10:00:00Z');

export const createPeerCode = ({name = 'Maya', profileId = randomUUID()} = {}) =>
  formatPairingCode({profileId, name, half: randomBytes(16)});

/**
 * Starts one app on fakes and a simulated phone with nobody in range. Tests of two phones use
 * createSimulation. `store` and `services` always belong to the latest launch.
 */
export const createTestApp = async ({
  startTimeMs = TEST_START_TIME_MS,
  isOnboarded = true,
  services: serviceOverrides = {},
  os = 'android',
  ...phoneOptions
} = {}) => {
  const scheduler = createScheduler({startTimeMs});
  const medium = createMedium({scheduler, seed: 1});
  const phone = createSimulatedPhone({medium, os, uses24HourFormat: () => false, ...phoneOptions});
  const clock = {now: scheduler.now, setTimer: scheduler.schedule};

  const app = {
    phone,
    /** The services that outlive a launch. Replace a member before launchApp to inject a fault. */
    fakes: {...createFakeServices({clock}), ...serviceOverrides},
    advanceTime: scheduler.advanceTime,
    dispatch: action => app.store.dispatch(action),
    getState: () => app.store.getState(),
    listMoments: () =>
      Object.values(app.getState().moments)
        .flat()
        .sort((first, second) => first.startAt - second.startAt),

    /** Ends the running process without warning and starts a new one. */
    launchApp: async () => {
      await scheduler.advanceTime(0);
      app.fakes.notifier.removeListeners();
      Object.assign(app, startApp({...phone.startProcess(), ...app.fakes}));
      await app.ready;
      await scheduler.advanceTime(0);
    },

    /** Returns the id of a new active connection that has no moment. */
    addConnection: async (name = 'Maya') => {
      const myCode = app.dispatch(createMyCode());
      const id = await app.dispatch(scanPairingCode({myCode, peerCode: createPeerCode({name})}));
      app.dispatch(confirmPairing(id));
      return id;
    },

    addMoment: fields => {
      const moment = createClosedMoment(fields);
      app.dispatch(momentSaved({moment}));
      return moment;
    },

    sightPeer: connectionId => {
      const {secretId, pairing} = app.getState().connections[connectionId];
      app.dispatch(recordSighting({connectionId, secretId: pairing?.secretId ?? secretId}));
    },

    /** Sights the peer now, and then every `intervalMs` up to and including `durationMs`. */
    stayTogether: async (connectionId, durationMs, intervalMs = MINUTE_MS) => {
      app.sightPeer(connectionId);
      for (let elapsedMs = intervalMs; elapsedMs <= durationMs; elapsedMs += intervalMs) {
        await scheduler.advanceTime(intervalMs);
        app.sightPeer(connectionId);
      }
    },
  };

  await app.launchApp();
  if (isOnboarded) {
    app.dispatch(saveDisplayName('Sam'));
    app.dispatch(completeOnboarding());
    await scheduler.advanceTime(0);
  }
  return app;
};
