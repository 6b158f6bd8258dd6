import notifee from '@notifee/react-native';
import {Linking} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings as openAppSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {getSystemPermissions} from './getSystemPermissions';

const ANDROID_SETTINGS_ACTIONS = {
  background: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

const STATUSES = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

const combineResults = (results, requiredPermissions) => {
  const statuses = requiredPermissions.map(permission => STATUSES[results[permission]]);
  return ['blocked', 'denied'].find(status => statuses.includes(status)) ?? 'granted';
};

export const createPermissions = ({platform, appState}) => {
  const openSettings = (page = 'app') =>
    platform.os === 'android' && page in ANDROID_SETTINGS_ACTIONS
      ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
      : openAppSettings(page === 'notifications' ? 'notifications' : 'application');

  const check = async name => {
    if (name === 'notifications') {
      return STATUSES[(await checkNotifications()).status];
    }
    if (name === 'background') {
      return (await notifee.isBatteryOptimizationEnabled()) ? 'denied' : 'granted';
    }
    const required = getSystemPermissions(platform, name).flatMap(step => step.required);
    return combineResults(await checkMultiple(required), required);
  };

  const requestSystemPermissions = async name => {
    for (const {required, optional = []} of getSystemPermissions(platform, name)) {
      const results = await requestMultiple([...required, ...optional]);
      // While Bluetooth is off, an iOS request reports 'unavailable' whatever the user chose.
      const status = platform.os === 'ios' ? await check(name) : combineResults(results, required);
      if (status !== 'granted') {
        return status;
      }
    }
    return 'granted';
  };

  // The exemption is a settings page, so its result is known only when the user returns.
  const requestBatteryExemption = async () => {
    if ((await check('background')) === 'granted') {
      return 'granted';
    }
    let unsubscribe;
    const returnToApp = new Promise(resolve => {
      unsubscribe = appState.subscribe(state => state === 'active' && resolve());
    });
    try {
      await openSettings('background');
      await returnToApp;
    } finally {
      unsubscribe();
    }
    return check('background');
  };

  const request = async name => {
    if (name === 'notifications') {
      return STATUSES[(await requestNotifications(['alert', 'sound'])).status];
    }
    return name === 'background' ? requestBatteryExemption() : requestSystemPermissions(name);
  };

  return {check, request, openSettings};
};
