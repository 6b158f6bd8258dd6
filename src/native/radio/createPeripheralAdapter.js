import {Buffer} from 'buffer';
import {NativeEventEmitter, NativeModules, Platform} from 'react-native';
import {createSerialQueue} from '../createSerialQueue';
import {FRAME_UUID, SERVICE_UUID} from './uuids';

const PERIPHERAL_ID = 0;
const WRITE_AND_NOTIFY_PROPERTIES = 8 | 16;
const WRITE_PERMISSION_BY_OS = {android: 0x10, ios: 0x02};
// A string value would add service data, which overflows the 31 bytes of an advertisement.
const ADVERTISED_SERVICES = {[SERVICE_UUID]: true};
// Android's ADVERTISE_MODE_BALANCED and ADVERTISE_TX_POWER_MEDIUM.
const ADVERTISE_OPTIONS = {connectable: true, includeDeviceName: false, mode: 1, txPowerLevel: 2};
const MAX_QUEUED_NOTIFICATION_COUNT = 32;
const MAX_NOTIFY_ATTEMPT_COUNT = 3;
const NOTIFY_RETRY_DELAY_MS = 40;

/**
 * The peripheral half of the radio. It calls the native module of react-native-multi-ble-peripheral
 * directly, because the JavaScript wrapper drops every Android write.
 */
export const createPeripheralAdapter = () => {
  const library = NativeModules.ReactNativeMultiBlePeripheral;
  // A receiver drops a frame that arrives after a later one, so a retry must not reorder frames.
  const enqueueNotification = createSerialQueue();
  let queuedCount = 0;
  let writeSubscription = null;

  // The library cannot advertise again after stopAdvertising, so stopping destroys the peripheral.
  const stopAdvertising = async () => {
    if (writeSubscription !== null) {
      writeSubscription.remove();
      writeSubscription = null;
      // iOS rejects if the peripheral does not exist.
      await library.destroyPeripheral(PERIPHERAL_ID).catch(() => {});
    }
  };

  const startAdvertising = async ({onFrame}) => {
    stopAdvertising();
    // The Android module has no addListener method, and emits through the device event emitter.
    const emitter = new NativeEventEmitter(Platform.OS === 'ios' ? library : undefined);
    const subscription = emitter.addListener('onWrite', ({value}) =>
      onFrame(Buffer.from(value ?? '', 'base64')),
    );
    writeSubscription = subscription;

    const permissions = WRITE_PERMISSION_BY_OS[Platform.OS];
    const steps = [
      () => library.createPeripheral(PERIPHERAL_ID),
      () => library.addService(PERIPHERAL_ID, SERVICE_UUID, true),
      () =>
        library.addCharacteristic(
          PERIPHERAL_ID,
          SERVICE_UUID,
          FRAME_UUID,
          WRITE_AND_NOTIFY_PROPERTIES,
          permissions,
        ),
      () => library.startAdvertising(PERIPHERAL_ID, ADVERTISED_SERVICES, ADVERTISE_OPTIONS),
    ];
    // A step never settles if Bluetooth goes off during it. A later start or stop therefore
    // abandons the remaining steps instead of waiting for them.
    try {
      for (const runStep of steps) {
        if (writeSubscription === subscription) {
          await runStep();
        }
      }
    } catch (error) {
      if (writeSubscription === subscription) {
        await stopAdvertising();
      }
      throw error;
    }
  };

  // iOS rejects while its transmit queue is full, and the library does not report free space.
  const sendNotification = async (value, attemptCount = 1) => {
    try {
      await library.sendNotification(PERIPHERAL_ID, SERVICE_UUID, FRAME_UUID, value, false);
    } catch (error) {
      if (attemptCount >= MAX_NOTIFY_ATTEMPT_COUNT) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, NOTIFY_RETRY_DELAY_MS));
      await sendNotification(value, attemptCount + 1);
    }
  };

  const notify = async frame => {
    if (queuedCount >= MAX_QUEUED_NOTIFICATION_COUNT) {
      throw new Error(`${queuedCount} notifications are already queued`);
    }
    queuedCount += 1;
    try {
      await enqueueNotification(() => sendNotification(Buffer.from(frame).toString('base64')));
    } finally {
      queuedCount -= 1;
    }
  };

  return {startAdvertising, stopAdvertising, notify};
};
