import {Linking, Platform} from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import {createAppState} from './createAppState';
import {createAudio} from './createAudio';
import {createAuthenticator} from './createAuthenticator';
import {createBackgroundRunner} from './createBackgroundRunner';
import {createClock} from './createClock';
import {createCrypto} from './createCrypto';
import {createDocumentPicker} from './createDocumentPicker';
import {createFileStore} from './createFileStore';
import {createGallery} from './createGallery';
import {createKeyValueStore} from './createKeyValueStore';
import {createLocator} from './createLocator';
import {createNotificationEvents} from './createNotificationEvents';
import {createNotifier} from './createNotifier';
import {createPermissions} from './createPermissions';
import {createPhotoPicker} from './createPhotoPicker';
import {createRadio} from './createRadio';
import {createSecretStore} from './createSecretStore';
import {createSharing} from './createSharing';
import {createViewCapture} from './createViewCapture';
import QrScanner from './QrScanner';

/** Returns the phone's implementation of every member in docs/services.md. */
export const createServices = () => {
  const platform = {os: Platform.OS, apiLevel: Platform.OS === 'android' ? Platform.Version : null};
  const reportError = error => console.error(error);
  const clock = createClock();
  const appState = createAppState();
  const crypto = createCrypto(QuickCrypto);
  const fileStore = createFileStore({platform, crypto});
  const permissions = createPermissions({platform, appState});
  const notificationEvents = createNotificationEvents({platform, reportError});

  return {
    platform,
    clock,
    appState,
    reportError,
    fetch,
    keyValueStore: createKeyValueStore({platform, fileStore}),
    secretStore: createSecretStore(),
    fileStore,
    crypto,
    radio: createRadio(),
    backgroundRunner: createBackgroundRunner({platform, clock, permissions, notificationEvents}),
    notifier: createNotifier({platform, crypto, notificationEvents}),
    permissions,
    authenticator: createAuthenticator(),
    sharing: createSharing({platform}),
    documentPicker: createDocumentPicker({fileStore, crypto}),
    links: {canOpenUrl: url => Linking.canOpenURL(url), openUrl: url => Linking.openURL(url)},
    QrScanner,
    photoPicker: createPhotoPicker({fileStore, permissions}),
    gallery: createGallery(),
    audio: createAudio({platform}),
    locator: createLocator({platform}),
    viewCapture: createViewCapture({fileStore, crypto}),
  };
};
