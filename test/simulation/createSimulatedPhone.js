import {createBackgroundModel} from './createBackgroundModel';
import {createController} from './createController';
import {createProcess} from './createProcess';
import {createSimulatedRadio} from './createSimulatedRadio';

const DEFAULT_API_LEVEL = 34;
const LAST_API_LEVEL_NEEDING_LOCATION = 30;

/**
 * A phone's operating system: its clock, Bluetooth stack and process rules.
 * `onBackgroundLaunch` is called when the system relaunches an evicted app, and is expected to
 * call `startProcess('background')`.
 */
export const createSimulatedPhone = ({
  medium,
  os,
  apiLevel = os === 'android' ? DEFAULT_API_LEVEL : null,
  canAdvertise = true,
  getUtcOffsetMinutes = () => 0,
  uses24HourFormat = () => true,
  onBackgroundLaunch = () => {},
}) => {
  const {scheduler} = medium;
  const settings = {
    canAdvertise,
    isBluetoothEnabled: true,
    isBluetoothPermitted: true,
    isBackgroundPermitted: true,
    isLocationEnabled: true,
    clockOffsetMs: 0,
  };
  const stateListeners = new Set();
  let process = null;
  let isRestorable = false;

  const getTimeMs = () => scheduler.now() + settings.clockOffsetMs;

  const resumeApp = () => {
    if (process?.isAlive()) {
      process.resume();
    } else if (isRestorable) {
      isRestorable = false;
      onBackgroundLaunch();
    }
  };

  const deliverEvent = (recipient, callback) => {
    if (recipient.isAlive()) {
      recipient.deliverBluetoothEvent(callback);
    } else if (os === 'ios') {
      resumeApp();
    }
  };

  const controller = createController({
    medium,
    os,
    deliverEvent,
    isForeground: () => process?.isAlive() && process.appState.getState() !== 'background',
    canScan: () =>
      os === 'ios' || apiLevel > LAST_API_LEVEL_NEEDING_LOCATION || settings.isLocationEnabled,
  });
  const background = createBackgroundModel({scheduler, os, settings, getTimeMs, resumeApp});

  const getState = () => {
    if (os === 'ios' && !settings.isBluetoothPermitted) {
      return 'unauthorized';
    }
    return settings.isBluetoothEnabled ? 'on' : 'off';
  };

  const updateSettings = changes => {
    const previousState = getState();
    Object.assign(settings, changes);
    if (!settings.isBluetoothEnabled || !settings.isBluetoothPermitted) {
      controller.powerOff();
    }
    const state = getState();
    if (state !== previousState) {
      stateListeners.forEach(listener => deliverEvent(process, () => listener(state)));
    }
  };

  const endProcess = () => {
    process?.kill();
    stateListeners.clear();
    background.removeListeners();
    controller.stopAdvertising();
  };

  return {
    controller,
    resumeApp,
    updateSettings,
    isWatchdogShowing: background.isWatchdogShowing,
    isProcessAlive: () => process?.isAlive() ?? false,
    setAppState: appState => process?.setAppState(appState),

    /** Returns the services that the operating system gives to a new process. */
    startProcess: (initialAppState = 'active') => {
      endProcess();
      // The radio adapter disconnects the links that iOS restores.
      controller.releaseCentral();
      process = createProcess({scheduler, os, initialAppState});
      return {
        platform: {os, apiLevel},
        clock: {now: getTimeMs, setTimer: process.setTimer, getUtcOffsetMinutes, uses24HourFormat},
        appState: process.appState,
        radio: createSimulatedRadio({controller, process, settings, stateListeners, getState}),
        backgroundRunner: background.createRunner(process),
      };
    },

    /** A force-quit or force-stop: nothing relaunches the app. */
    killProcess: () => {
      endProcess();
      isRestorable = false;
      controller.releaseCentral();
      background.cancelWatchdog();
    },

    /** The system reclaims the process. iOS keeps its scan and links, and Android its trigger. */
    evictProcess: () => {
      endProcess();
      isRestorable = true;
      if (os === 'android') {
        controller.releaseCentral();
      }
    },
  };
};
