import {DeviceEventEmitter, NativeModules} from 'react-native';

const DEVICE_NOT_CONNECTED = 205;
const OPERATION_CANCELLED = 2;

const createError = errorCode => new Error(JSON.stringify({errorCode}));

// The library's JavaScript, which runs unmodified, reads this object when it is imported.
NativeModules.BlePlx = {};

/** Replaces the native module of react-native-ble-plx with one that behaves as its source does. */
export const installBlePlxModule = () => {
  const eventNames = [
    'ScanEvent',
    'ReadEvent',
    'StateChangeEvent',
    'RestoreStateEvent',
    'DisconnectionEvent',
  ];
  const emit = (name, value) => DeviceEventEmitter.emit(name, value);
  const pendingConnects = new Map();
  const monitors = new Map();
  eventNames.forEach(name => DeviceEventEmitter.removeAllListeners(name));

  const endConnection = id => {
    double.connectedIds.delete(id);
    emit('DisconnectionEvent', [null, {id}]);
  };

  const requireConnection = id => {
    if (!double.connectedIds.has(id)) {
      throw createError(DEVICE_NOT_CONNECTED);
    }
  };

  const double = {
    // CoreBluetooth reports Unknown until it has started.
    state: 'Unknown',
    clientIdentifiers: [],
    scans: [],
    connectedIds: new Set(),
    connectOptions: [],
    discoveredIds: new Set(),
    writes: [],
    emit,
    endConnection,

    setState: state => {
      double.state = state;
      emit('StateChangeEvent', state);
    },
    finishConnect: id => {
      if (pendingConnects.has(id)) {
        double.connectedIds.add(id);
        pendingConnects.get(id).resolve({id});
        pendingConnects.delete(id);
      }
    },
    notify: value =>
      monitors.forEach((monitor, transactionId) =>
        emit('ReadEvent', [null, {value}, transactionId]),
      ),
    failMonitors: () => monitors.forEach(({reject}) => reject(createError(403))),
  };

  Object.assign(NativeModules.BlePlx, Object.fromEntries(eventNames.map(name => [name, name])), {
    addListener: () => {},
    removeListeners: () => {},
    createClient: identifier => double.clientIdentifiers.push(identifier),
    state: async () => double.state,

    // A second start overwrites the reference to the first scan, which then cannot be stopped.
    startDeviceScan: async (uuids, options) => double.scans.push({uuids, options}),
    stopDeviceScan: async () => double.scans.pop(),

    isDeviceConnected: async id => double.connectedIds.has(id),
    connectToDevice: (id, options) =>
      new Promise((resolve, reject) => {
        double.connectOptions.push(options);
        pendingConnects.set(id, {resolve, reject});
      }),
    cancelDeviceConnection: async id => {
      if (pendingConnects.has(id)) {
        pendingConnects.get(id).reject(createError(OPERATION_CANCELLED));
        pendingConnects.delete(id);
      } else if (double.state === 'PoweredOn') {
        requireConnection(id);
        endConnection(id);
      }
      return {id};
    },
    discoverAllServicesAndCharacteristicsForDevice: async id => {
      requireConnection(id);
      double.discoveredIds.add(id);
      return {id};
    },
    servicesForDevice: async () => [],
    monitorCharacteristicForDevice: (id, serviceUuid, characteristicUuid, transactionId) =>
      new Promise((resolve, reject) => {
        if (!double.discoveredIds.has(id)) {
          throw createError(303);
        }
        monitors.set(transactionId, {reject});
      }),
    // Removing a monitor reports an error to its listener.
    cancelTransaction: async transactionId => {
      monitors.get(transactionId)?.reject(createError(OPERATION_CANCELLED));
      monitors.delete(transactionId);
    },
    writeCharacteristicForDevice: async (
      id,
      serviceUuid,
      characteristicUuid,
      value,
      isWithResponse,
    ) => {
      requireConnection(id);
      double.writes.push({serviceUuid, characteristicUuid, value, isWithResponse});
      return {value};
    },
    readRSSIForDevice: async id => ({id, rssi: -61}),
  });
  return double;
};
