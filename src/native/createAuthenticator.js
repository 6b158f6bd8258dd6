import Keychain from 'react-native-keychain';

const SERVICE = 'appLock';
const REFUSAL_CODE_PATTERN = /^E_(AUTH|BIOMETRIC|PASSCODE)_/;

export const createAuthenticator = () => ({
  // Below Android 11 the library offers biometrics only, and always reports no passcode.
  isAvailable: async () =>
    (await Keychain.isPasscodeAuthAvailable()) ||
    Boolean(await Keychain.getSupportedBiometryType()),

  // The library has no standalone prompt. Android prompts on writing a protected item, and iOS on
  // reading it. The item is recreated each time, because a passcode change invalidates its key.
  authenticate: async title => {
    const options = {
      service: SERVICE,
      accessControl: Keychain.ACCESS_CONTROL.USER_PRESENCE,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      // Without an explicit storage, Android can select a cipher that needs no authentication.
      storage: Keychain.STORAGE_TYPE.AES_GCM,
      authenticationPrompt: {title},
    };
    try {
      await Keychain.resetGenericPassword({service: SERVICE});
      await Keychain.setGenericPassword(SERVICE, SERVICE, options);
      return Boolean(await Keychain.getGenericPassword(options));
    } catch (error) {
      if (REFUSAL_CODE_PATTERN.test(error.code)) {
        return false;
      }
      throw error;
    }
  },
});
