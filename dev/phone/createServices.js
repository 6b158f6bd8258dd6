import {createAudio} from './createAudio';
import {createCrypto} from './createCrypto';
import {createDriveFetch} from './createDriveFetch';
import {createMediaServices} from './createMediaServices';
import {createKeyValueStore, createSecretStore} from './createStores';
import {createSystemServices} from './createSystemServices';
import {openFileStore} from './openFileStore';
import QrScanner from './QrScanner';

/** Returns a stand-in for every member of docs/services.md. */
export const createServices = async phone => {
  const fileStore = await openFileStore(phone.id);
  const processServices = phone.startProcess();
  const {clock} = processServices;
  return {
    ...processServices,
    ...createSystemServices({phone, fileStore}),
    ...createMediaServices({phone, fileStore}),
    fileStore,
    keyValueStore: createKeyValueStore(phone.id),
    secretStore: createSecretStore(phone.id),
    crypto: createCrypto(),
    audio: createAudio({clock, fileStore}),
    fetch: createDriveFetch({clock, isOffline: () => phone.getState().isAirplaneMode}),
    reportError: error => console.error(error),
    QrScanner,
  };
};
