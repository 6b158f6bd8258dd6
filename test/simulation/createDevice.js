import {startApp} from '../../src/startApp';
import {createFakeServices} from '../fakes/createFakeServices';
import {createRandom} from './createRandom';
import {createSimulatedPhone} from './createSimulatedPhone';

const PERSISTENT_SERVICE_NAMES = ['keyValueStore', 'secretStore', 'fileStore', 'notifier'];
const SETTING_BY_PERMISSION = {
  bluetooth: 'isBluetoothPermitted',
  background: 'isBackgroundPermitted',
};

const createSeededCrypto = (crypto, random) => ({
  ...crypto,
  randomBytes: random.nextBytes,
  randomUuid: () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', () =>
      random.nextInteger(0, 15).toString(16),
    ),
});

/** JavaScript cannot be stopped, so a killed process is cut off instead: its calls never settle. */
const bindToProcess = (service, process) =>
  new Proxy(service, {
    get: (target, name) =>
      typeof target[name] === 'function'
        ? (...parameters) => (process.isAlive ? target[name](...parameters) : new Promise(() => {}))
        : target[name],
  });

/** A whole app on a simulated phone. `store` and `services` belong to the latest launch. */
export const createDevice = (medium, {platform, services: serviceOverrides, ...phoneOptions}) => {
  const {scheduler} = medium;
  const random = createRandom(medium.random.nextInteger(0, 2 ** 31));
  const defaultFakes = createFakeServices({
    clock: {now: scheduler.now, setTimer: scheduler.schedule},
  });
  const fakes = {
    ...defaultFakes,
    crypto: createSeededCrypto(defaultFakes.crypto, random),
    ...serviceOverrides,
  };
  let process = {isAlive: false};

  const flushPromises = () => scheduler.advanceTime(0);

  const endProcess = () => {
    process.isAlive = false;
    fakes.notifier.removeListeners();
  };

  const startProcess = appState => {
    endProcess();
    process = {isAlive: true};
    const boundServices = PERSISTENT_SERVICE_NAMES.map(name => [
      name,
      bindToProcess(fakes[name], process),
    ]);
    const app = startApp({
      ...phone.startProcess(appState),
      ...fakes,
      ...Object.fromEntries(boundServices),
    });
    device.store = app.store;
    device.services = app.services;
    return app.ready;
  };

  const phone = createSimulatedPhone({
    medium,
    os: platform,
    onBackgroundLaunch: () => startProcess('background'),
    ...phoneOptions,
  });

  const updateSettings = changes => {
    phone.updateSettings(changes);
    return flushPromises();
  };

  const device = {
    phone,
    /** The services that outlive a launch. Replace a member before launchApp to inject a fault. */
    fakes,
    dispatch: action => device.store.dispatch(action),
    getState: () => device.store.getState(),

    listMoments: () =>
      Object.values(device.getState().moments)
        .flat()
        .sort((first, second) => first.startAt - second.startAt),
    listNotifications: () => fakes.notifier.listNotifications(),

    /** Returns this device's connection with the device `peer`. */
    getConnection: peer =>
      Object.values(device.getState().connections).findLast(
        connection => connection.peerProfileId === peer.getState().profile.id,
      ),

    setClockOffset: clockOffsetMs => phone.updateSettings({clockOffsetMs}),
    setBluetoothEnabled: isBluetoothEnabled => updateSettings({isBluetoothEnabled}),
    setLocationEnabled: isLocationEnabled => updateSettings({isLocationEnabled}),

    setPermission: (name, status) => {
      fakes.permissions.statuses[name] = status;
      const setting = SETTING_BY_PERMISSION[name];
      return updateSettings(setting ? {[setting]: status === 'granted'} : {});
    },

    moveAppToBackground: async () => {
      await flushPromises();
      phone.setAppState('background');
      await flushPromises();
    },

    /** Opens the app: a running process comes to the foreground, and otherwise one starts. */
    launchApp: async () => {
      if (process.isAlive) {
        phone.setAppState('active');
      } else {
        await startProcess('active');
      }
      await flushPromises();
    },

    /** A force-quit or force-stop. Only launchApp starts the app again. */
    killProcess: async () => {
      endProcess();
      phone.killProcess();
      await flushPromises();
    },

    /** The system ends the process. iOS restoration or the Android watchdog can relaunch it. */
    evictProcess: async () => {
      endProcess();
      phone.evictProcess();
      await flushPromises();
    },

    /** 'decline' runs in the background, and every other action opens the app. */
    pressNotification: async (notification, actionId = 'open') => {
      if (actionId !== 'decline') {
        await device.launchApp();
      } else if (process.isAlive) {
        phone.resumeApp();
      } else {
        await startProcess('background');
      }
      fakes.notifier.fireAction(notification, actionId);
      await flushPromises();
    },
  };
  return device;
};
