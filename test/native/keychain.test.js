import {NativeModules} from 'react-native';
import {device, nativeModule, resetDevice} from './doubles/keychain';
import {ANDROID, IOS} from './doubles/platforms';

// The library looks up its native module when it is first imported.
NativeModules.RNKeychainManager = nativeModule;
const authenticator = require('../../src/native/createAuthenticator').createAuthenticator();
const secretStore = require('../../src/native/createSecretStore').createSecretStore();

describe.each([ANDROID, IOS])('on $os', platform => {
  beforeEach(() => resetDevice(platform));

  describe('secretStore', () => {
    test('reads a stored secret without a prompt', async () => {
      await secretStore.set('1.device', 'value');
      expect(await secretStore.get('1.device')).toBe('value');
      expect(device.promptTitles).toEqual([]);
    });

    test('stores secrets for this device only, readable while it is locked', async () => {
      await secretStore.set('1.device', 'value');
      expect([...device.items.values()][0].options).toMatchObject({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      });
    });

    test('returns null for a removed secret', async () => {
      await secretStore.set('1.device', 'value');
      await secretStore.remove('1.device');
      expect(await secretStore.get('1.device')).toBeNull();
    });

    test('does not report a failed read as an absent secret', async () => {
      device.readErrorCode = 'E_STORAGE_ACCESS_ERROR';
      await expect(secretStore.get('1.device')).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
    });

    test("lists secrets without the authenticator's item or its prompt", async () => {
      await secretStore.set('1.device', 'value');
      await authenticator.authenticate('Unlock');
      expect(await secretStore.listNames()).toEqual(['1.device']);
      expect(device.promptTitles).toEqual(['Unlock']);
    });
  });

  describe('authenticator', () => {
    test('succeeds after exactly one prompt', async () => {
      expect(await authenticator.authenticate('Unlock')).toBe(true);
      expect(device.promptTitles).toEqual(['Unlock']);
    });

    test.each(['E_AUTH_CANCELED', 'E_BIOMETRIC_LOCKOUT'])('fails on %s', async errorCode => {
      device.promptErrorCode = errorCode;
      expect(await authenticator.authenticate('Unlock')).toBe(false);
    });

    test('rejects on a keystore failure', async () => {
      device.readErrorCode = 'E_INTERNAL_ERROR';
      await expect(authenticator.authenticate('Unlock')).rejects.toThrow('E_INTERNAL_ERROR');
    });

    test('is unavailable without a passcode', async () => {
      device.hasPasscode = false;
      expect(await authenticator.isAvailable()).toBe(false);
    });

    test('does not succeed without a passcode', async () => {
      device.hasPasscode = false;
      expect(await authenticator.authenticate('Unlock')).toBe(false);
    });

    test('succeeds after a passcode change invalidated the previous key', async () => {
      await authenticator.authenticate('Unlock');
      device.items.get('appLock').isKeyInvalidated = true;
      expect(await authenticator.authenticate('Unlock')).toBe(true);
    });
  });
});

test.each([
  ['Fingerprint', true],
  [null, false],
])('on Android 10 with biometry type %s, availability is %s', async (biometryType, expected) => {
  resetDevice({os: 'android', apiLevel: 29}, {biometryType});
  expect(await authenticator.isAvailable()).toBe(expected);
});
