import {CodedError} from '../../src/domain/CodedError';

/** The `radio` service of one process. After the process dies, its calls never settle. */
export const createSimulatedRadio = ({controller, process, settings, stateListeners, getState}) => {
  const {scanModel, linkModel, counters} = controller;

  const wrapCall =
    method =>
    async (...parameters) => {
      if (!process.isAlive()) {
        return new Promise(() => {});
      }
      counters.radioCallCount += 1;
      return method(...parameters);
    };

  const wrapPoweredCall = method =>
    wrapCall((...parameters) => {
      if (!settings.isBluetoothEnabled || !settings.isBluetoothPermitted) {
        throw new Error('Bluetooth is off or not permitted');
      }
      return method(...parameters);
    });

  return {
    getState: wrapCall(getState),

    onStateChange: listener => {
      counters.radioCallCount += 1;
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },

    startScan: wrapCall(options => {
      scanModel.stop();
      if (!settings.isBluetoothEnabled || !settings.isBluetoothPermitted) {
        options.onError(new Error('Bluetooth is off or not permitted'));
      } else if (!controller.canScan()) {
        options.onError(new CodedError('LOCATION_OFF', 'Location services are disabled'));
      } else {
        counters.scanStartCount += 1;
        scanModel.start(process, options);
      }
    }),

    stopScan: wrapCall(scanModel.stop),

    startAdvertising: wrapPoweredCall(({onFrame}) => {
      if (!settings.canAdvertise) {
        throw new Error('This phone cannot advertise');
      }
      controller.startAdvertising(process, onFrame);
    }),

    stopAdvertising: wrapCall(controller.stopAdvertising),

    notify: wrapPoweredCall(frame => {
      if (controller.peripheral === null) {
        throw new Error('notify requires startAdvertising');
      }
      linkModel.notify(frame);
    }),

    connect: wrapPoweredCall((address, callbacks) =>
      linkModel.connect(process, address, callbacks),
    ),
    write: wrapPoweredCall(linkModel.write),
    readRssi: wrapPoweredCall(linkModel.readRssi),
    disconnect: wrapCall(linkModel.disconnect),
  };
};
