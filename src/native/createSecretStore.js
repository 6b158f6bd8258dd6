import Keychain from 'react-native-keychain';

// Separates secrets from the authenticator's item.
const SERVICE_PREFIX = 'secret.';

const getItemOptions = name => ({service: SERVICE_PREFIX + name});

export const createSecretStore = () => ({
  listNames: async () => {
    // Without skipUIAuth, iOS prompts for every item that has an access control.
    const services = await Keychain.getAllGenericPasswordServices({skipUIAuth: true});
    return services
      .filter(service => service.startsWith(SERVICE_PREFIX))
      .map(service => service.slice(SERVICE_PREFIX.length));
  },

  get: async name => {
    const item = await Keychain.getGenericPassword(getItemOptions(name));
    return item ? item.password : null;
  },

  set: async (name, value) => {
    // Detection reads secrets while the phone is locked.
    await Keychain.setGenericPassword(name, value, {
      ...getItemOptions(name),
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  remove: async name => {
    await Keychain.resetGenericPassword(getItemOptions(name));
  },
});
