import {Buffer} from 'buffer';
import {BleErrorCode, BleManager, ScanMode, State} from 'react-native-ble-plx';
import {CodedError} from '../../domain/CodedError';
import {FRAME_UUID, SERVICE_UUID} from './uuids';

const RESTORE_STATE_IDENTIFIER = 'app.nearkeep.central';
const REQUESTED_MTU = 185;
// CoreBluetooth reports this value when it has no reading.
const UNAVAILABLE_RSSI = 127;
const WEAKEST_RSSI = -127;

const RADIO_STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const convertRssi = ({rssi}) => (rssi === UNAVAILABLE_RSSI ? null : rssi);

const convertScanError = error =>
  error.errorCode === BleErrorCode.LocationServicesDisabled
    ? new CodedError('LOCATION_OFF', error.message)
    : error;

// Stopping what has already stopped rejects, and the outcome is the same.
const ignoreError = () => {};

/** The central half of the radio, on react-native-ble-plx. */
export const createCentralAdapter = () => {
  // By address: the subscriptions of a link or a pending connect.
  const links = new Map();
  let manager = null;

  // Creating the manager shows the iOS permission prompt, so it waits for the first use.
  const getManager = () =>
    (manager ??= new BleManager({
      restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
      restoreStateFunction: disconnectRestoredLinks,
    }));

  // A new manager reports Unknown at first, which is not an answer.
  const getState = () =>
    new Promise(resolve => {
      const subscription = getManager().onStateChange(state => {
        if (state in RADIO_STATES) {
          subscription.remove();
          resolve(RADIO_STATES[state]);
        }
      }, true);
    });

  const cancelUnownedConnection = address =>
    links.has(address)
      ? undefined
      : getManager().cancelDeviceConnection(address).catch(ignoreError);

  // Their channels died with the previous process. CoreBluetooth ignores calls until it is on.
  const disconnectRestoredLinks = async restoredState => {
    await getState();
    restoredState?.connectedPeripherals.forEach(device => cancelUnownedConnection(device.id));
  };

  const disconnect = async address => {
    const subscriptions = links.get(address);
    if (subscriptions) {
      links.delete(address);
      subscriptions.forEach(subscription => subscription.remove());
      await cancelUnownedConnection(address);
    }
  };

  const connect = async (address, {onFrame, onDisconnect}) => {
    const subscriptions = [];
    links.set(address, subscriptions);
    const isCurrent = () => links.get(address) === subscriptions;

    const throwIfCancelled = () => {
      if (!isCurrent()) {
        throw new Error(`The connection to ${address} was cancelled`);
      }
    };
    const handleLoss = () => {
      if (isCurrent()) {
        disconnect(address);
        onDisconnect();
      }
    };
    const handleNotification = (error, characteristic) => {
      if (error) {
        handleLoss();
      } else if (isCurrent()) {
        onFrame(Buffer.from(characteristic.value ?? '', 'base64'));
      }
    };

    try {
      await getManager().connectToDevice(address, {requestMTU: REQUESTED_MTU});
      throwIfCancelled();
      // Subscribing earlier would receive the disconnection of the previous link to `address`.
      subscriptions.push(manager.onDeviceDisconnected(address, handleLoss));
      await manager.discoverAllServicesAndCharacteristicsForDevice(address);
      throwIfCancelled();
      subscriptions.push(
        manager.monitorCharacteristicForDevice(
          address,
          SERVICE_UUID,
          FRAME_UUID,
          handleNotification,
        ),
      );
    } catch (error) {
      // On Android the native connect starts late, so it can succeed after its cancellation.
      await (isCurrent() ? disconnect(address) : cancelUnownedConnection(address));
      throw error;
    }
  };

  const stopScan = () => getManager().stopDeviceScan().catch(ignoreError);

  return {
    getState,
    connect,
    disconnect,
    stopScan,

    onStateChange: listener => {
      const subscription = getManager().onStateChange(state =>
        listener(RADIO_STATES[state] ?? 'off'),
      );
      return () => subscription.remove();
    },

    startScan: async ({isLowLatency, onAdvertisement, onError}) => {
      // A second start would leak the first scan. Awaiting the stop would let a stopScan overtake.
      stopScan();
      const options = {
        scanMode: isLowLatency ? ScanMode.LowLatency : ScanMode.LowPower,
        allowDuplicates: true,
      };
      await manager.startDeviceScan([SERVICE_UUID], options, (error, device) =>
        error
          ? onError(convertScanError(error))
          : onAdvertisement({address: device.id, rssi: convertRssi(device) ?? WEAKEST_RSSI}),
      );
    },

    // A write without response stalls in the iOS background.
    write: async (address, frame) => {
      const value = Buffer.from(frame).toString('base64');
      await getManager().writeCharacteristicWithResponseForDevice(
        address,
        SERVICE_UUID,
        FRAME_UUID,
        value,
      );
    },

    readRssi: async address => convertRssi(await getManager().readRSSIForDevice(address)),
  };
};
