import {createSimulatedPhone} from '../../test/simulation/createSimulatedPhone';
import {createSavedStore} from './createSavedStore';
import {createTray} from './createTray';

const ONBOARDING_PERMISSIONS = ['bluetooth', 'notifications', 'background'];

export const PERMISSION_NAMES = [
  ...ONBOARDING_PERMISSIONS,
  'camera',
  'microphone',
  'location',
  'gallery',
];

// Android's pickers and share sheet are other apps, whereas iOS presents them inside the app.
const DIALOG_APP_STATES = {
  android: {authenticate: 'active', other: 'background'},
  ios: {authenticate: 'inactive', settings: 'background', other: 'active'},
};

const SAVED_DEFAULTS = {
  isBluetoothEnabled: true,
  isAirplaneMode: false,
  isDark: false,
  hasPasscode: true,
  location: 'on',
  notifications: [],
  permissions: {
    ...Object.fromEntries(PERMISSION_NAMES.map(name => [name, 'denied'])),
    scanLocation: 'granted',
  },
};

/**
 * One phone's operating system. `appMode` is 'open', 'background' (screens mounted), 'closed'
 * (screens unmounted, process running) or 'killed' (no process).
 */
export const createPhone = ({id, defaultOs, medium}) => {
  const store = createSavedStore(
    `phone${id}`,
    {...SAVED_DEFAULTS, os: defaultOs},
    {
      appMode: 'open',
      dialog: null,
      outputs: [],
    },
  );
  const {os} = store.getState();
  const tray = createTray(store);
  const system = createSimulatedPhone({
    medium,
    os,
    getUtcOffsetMinutes: timeMs => -new Date(timeMs).getTimezoneOffset(),
    uses24HourFormat: () =>
      !new Intl.DateTimeFormat([], {hour: 'numeric'}).resolvedOptions().hour12,
  });
  let launch = Promise.withResolvers();

  const getAppState = () => {
    const {appMode, dialog} = store.getState();
    if (appMode !== 'open') {
      return 'background';
    }
    return dialog ? (DIALOG_APP_STATES[os][dialog.kind] ?? DIALOG_APP_STATES[os].other) : 'active';
  };

  const setState = changes => {
    store.setState(changes);
    const {isBluetoothEnabled, permissions} = store.getState();
    system.updateSettings({
      isBluetoothEnabled,
      isBluetoothPermitted: permissions.bluetooth === 'granted',
      isBackgroundPermitted: permissions.background === 'granted',
    });
    system.setAppState(getAppState());
  };

  const storePermission = (name, status) =>
    setState({permissions: {...store.getState().permissions, [name]: status}});

  const setAppMode = appMode => {
    store.getState().dialog?.close(null);
    if (appMode === 'killed') {
      system.killProcess();
      tray.removeListener();
      launch = Promise.withResolvers();
    }
    setState({appMode});
  };

  setState({});

  return {
    ...store,
    id,
    system,
    setState,
    setAppMode,

    /** The simulator fixes a phone's system when it creates the phone, so this reloads the page. */
    setOs: nextOs => {
      store.setState({os: nextOs});
      location.reload();
    },

    startProcess: () => ({...system.startProcess(getAppState()), notifier: tray.notifier}),
    reportLaunch: app => launch.resolve(app),
    waitForApp: () => launch.promise,

    requestPermission: name => {
      if (store.getState().permissions[name] === 'denied') {
        storePermission(name, 'granted');
      }
      return store.getState().permissions[name];
    },

    /** A user changes a permission in the system settings, so the app leaves and returns. */
    setPermission: (name, status) => {
      system.setAppState('background');
      storePermission(name, status);
    },

    /** Resolves to the user's answer, or null if the dialog was dismissed. */
    showDialog: dialog =>
      new Promise(resolve => {
        const close = answer => {
          setState({dialog: null});
          resolve(answer);
        };
        store.getState().dialog?.close(null);
        setState({dialog: {...dialog, close}});
      }),

    addOutput: output => setState({outputs: [...store.getState().outputs, output]}),

    pressNotification: (notification, actionId) => {
      if (actionId !== 'decline') {
        setAppMode('open');
      } else if (store.getState().appMode === 'killed') {
        setAppMode('closed');
      }
      system.resumeApp();
      tray.deliverAction(notification, actionId);
    },

    loadData: async data => {
      setAppMode('open');
      ONBOARDING_PERMISSIONS.forEach(name => storePermission(name, 'granted'));
      await (await launch.promise).replaceData(data);
    },
  };
};
