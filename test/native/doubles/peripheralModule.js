import {DeviceEventEmitter, NativeModules} from 'react-native';

const WRITE_PERMISSION_BY_OS = {android: 0x10, ios: 0x02};

/** Installs a native module that behaves as the source of react-native-multi-ble-peripheral does. */
export const installPeripheralModule = os => {
  const peripherals = new Map();
  DeviceEventEmitter.removeAllListeners('onWrite');

  const getPeripheral = id => {
    if (!peripherals.has(id)) {
      throw new Error('Peripheral id does not exist');
    }
    return peripherals.get(id);
  };

  const double = {
    peripherals,
    notifications: [],
    fullQueueCount: 0,
    /** Replace it to make advertising fail or hang. */
    finishAdvertising: async () => {},
    listAdvertisements: () =>
      [...peripherals.values()].flatMap(({advertisement}) => advertisement ?? []),

    write: value => {
      for (const [id, {advertisement, characteristic}] of peripherals) {
        if (advertisement && characteristic.permissions & WRITE_PERMISSION_BY_OS[os]) {
          // Android sends the id as a string, which is why the JavaScript wrapper drops the event.
          DeviceEventEmitter.emit('onWrite', {id: os === 'android' ? String(id) : id, value});
        }
      }
    },
  };

  NativeModules.ReactNativeMultiBlePeripheral = {
    ...(os === 'ios' && {addListener: () => {}, removeListeners: () => {}}),
    createPeripheral: async id => {
      peripherals.set(id, peripherals.get(id) ?? {});
    },
    addService: async (id, serviceUuid) => {
      getPeripheral(id).serviceUuid = serviceUuid;
    },
    addCharacteristic: async (id, serviceUuid, uuid, properties, permissions) => {
      if (getPeripheral(id).serviceUuid !== serviceUuid) {
        throw new Error('Not found service');
      }
      getPeripheral(id).characteristic = {uuid, properties, permissions};
    },
    startAdvertising: async (id, services, options) => {
      const peripheral = getPeripheral(id);
      if (peripheral.hasStarted) {
        throw new Error('Already advertising');
      }
      const hasServiceData = Object.values(services).some(value => typeof value === 'string');
      if (hasServiceData || options.includeDeviceName !== false) {
        throw new Error('Error on advertising, code 1');
      }
      peripheral.hasStarted = true;
      await double.finishAdvertising();
      peripheral.advertisement = {
        serviceUuids: Object.keys(services),
        isConnectable: options.connectable,
      };
    },
    sendNotification: async (id, serviceUuid, uuid, value) => {
      if (getPeripheral(id).characteristic.uuid !== uuid || double.fullQueueCount-- > 0) {
        throw new Error('Send notification failed');
      }
      double.notifications.push(value);
    },
    destroyPeripheral: async id => {
      if (!peripherals.delete(id) && os === 'ios') {
        throw new Error('Peripheral id does not exist');
      }
    },
  };
  return double;
};
