// A double of react-native-keychain's native module. The library's own JavaScript runs above it.
import {createNativeError} from './platforms';

export const device = {};

export const resetDevice = (platform, overrides = {}) =>
  Object.assign(device, {
    ...platform,
    items: new Map(),
    hasPasscode: true,
    biometryType: null,
    promptErrorCode: null,
    readErrorCode: null,
    promptTitles: [],
    ...overrides,
  });

const showPrompt = options => {
  device.promptTitles.push(options.authenticationPrompt?.title);
  if (device.promptErrorCode) {
    throw createNativeError(device.promptErrorCode);
  }
};

const isPasscodeAuthAvailable = () =>
  device.hasPasscode && (device.os === 'ios' || device.apiLevel >= 30);

// Without `storage`, Android selects an unprotected cipher if no authentication is available.
const isProtected = ({accessControl, storage}) =>
  device.os === 'ios' ? Boolean(accessControl) : storage === 'KeystoreAESGCM';

export const nativeModule = {
  isPasscodeAuthAvailable: async () => isPasscodeAuthAvailable(),
  getSupportedBiometryType: async () => device.biometryType,

  setGenericPasswordForOptions: async (options, username, password) => {
    if (device.os === 'android' && device.items.get(options.service)?.isKeyInvalidated) {
      throw createNativeError('E_AUTH_INVALIDATED');
    }
    if (isProtected(options) && !device.hasPasscode) {
      throw createNativeError('E_PASSCODE_NOT_SET');
    }
    // The key stays authorized for 5 s, so Android does not prompt again for the next read.
    if (isProtected(options) && device.os === 'android') {
      showPrompt(options);
    }
    device.items.set(options.service, {username, password, options});
    return {service: options.service};
  },

  getGenericPasswordForOptions: async options => {
    if (device.readErrorCode) {
      throw createNativeError(device.readErrorCode);
    }
    const item = device.items.get(options.service);
    if (item && isProtected(item.options) && device.os === 'ios') {
      showPrompt(options);
    }
    return item ?? false;
  },

  resetGenericPasswordForOptions: async ({service}) => {
    device.items.delete(service);
    return true;
  },

  getAllGenericPasswordServices: async (options = {}) => {
    const hasProtectedItem = [...device.items.values()].some(item => isProtected(item.options));
    if (device.os === 'ios' && hasProtectedItem && !options.skipUIAuth) {
      showPrompt(options);
    }
    return [...device.items.keys()];
  },
};
