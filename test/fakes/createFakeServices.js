import nodeCrypto from 'node:crypto';
import {createCrypto} from '../../src/native/createCrypto';
import {createFakeFileStore} from './createFakeFileStore';
import {createFakeKeyValueStore} from './createFakeKeyValueStore';
import {
  createFakeAudio,
  createFakeGallery,
  createFakeLocator,
  createFakePhotoPicker,
  createFakeViewCapture,
} from './createFakeMediaServices';
import {createFakeNotifier} from './createFakeNotifier';
import {createFakePermissions} from './createFakePermissions';
import {createFakeSecretStore} from './createFakeSecretStore';
import {
  createFakeAuthenticator,
  createFakeDocumentPicker,
  createFakeLinks,
  createFakeSharing,
} from './createFakeSystemDialogs';

/**
 * Returns the services that outlive a process. A simulated phone's startProcess supplies the rest:
 * `platform`, `clock`, `appState`, `radio` and `backgroundRunner`.
 */
export const createFakeServices = ({clock, fileStore = createFakeFileStore()}) => {
  const reportedErrors = [];
  return {
    reportedErrors,
    reportError: error => {
      reportedErrors.push(error);
    },
    fetch: async () => {
      throw new TypeError('Network request failed');
    },
    keyValueStore: createFakeKeyValueStore(),
    secretStore: createFakeSecretStore(),
    fileStore,
    crypto: createCrypto(nodeCrypto),
    notifier: createFakeNotifier(),
    permissions: createFakePermissions(),
    authenticator: createFakeAuthenticator(),
    sharing: createFakeSharing({fileStore}),
    documentPicker: createFakeDocumentPicker({fileStore}),
    links: createFakeLinks(),
    // A screen test finds this element by type and calls its onCode prop.
    QrScanner: 'QrScanner',
    photoPicker: createFakePhotoPicker({fileStore}),
    gallery: createFakeGallery({fileStore}),
    audio: createFakeAudio({clock, fileStore}),
    locator: createFakeLocator(),
    viewCapture: createFakeViewCapture({fileStore}),
  };
};
