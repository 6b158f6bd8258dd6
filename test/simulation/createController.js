import {MINUTE_MS} from '../../src/domain/time';
import {createLinkModel} from './createLinkModel';
import {createScanModel} from './createScanModel';

const MIN_ADDRESS_LIFETIME_MS = 7 * MINUTE_MS;
const MAX_ADDRESS_LIFETIME_MS = 15 * MINUTE_MS;

/** A phone's Bluetooth stack. Unlike a Radio, it outlives the app's process. */
export const createController = ({medium, os, isForeground, canScan, deliverEvent}) => {
  const {scheduler, random} = medium;
  let address;
  let rotateAt;

  const rotateAddress = () => {
    address = random.nextInteger(0, 2 ** 32 - 1).toString(16);
    rotateAt =
      scheduler.now() + random.nextInteger(MIN_ADDRESS_LIFETIME_MS, MAX_ADDRESS_LIFETIME_MS);
  };

  const controller = {
    os,
    isForeground,
    canScan,
    deliverEvent,
    peripheral: null,
    // Established links in both roles.
    links: new Set(),
    counters: {connectionCount: 0, scanStartCount: 0, radioCallCount: 0},

    getAddress: () => {
      if (scheduler.now() >= rotateAt) {
        rotateAddress();
      }
      return address;
    },

    startAdvertising: (process, onFrame) => {
      controller.peripheral = {process, onFrame};
      if (os === 'android') {
        rotateAddress();
      }
    },

    stopAdvertising: () => {
      controller.peripheral = null;
    },

    handleRangeChange: () => {
      [...controller.links]
        .filter(link => !medium.isInRange(link.central, link.peer))
        .forEach(link => link.drop());
      controller.scanModel.scheduleWindow();
    },

    releaseCentral: () => {
      controller.scanModel.stop();
      controller.linkModel.removeCentralLinks();
    },

    powerOff: () => {
      controller.stopAdvertising();
      controller.scanModel.stop();
      controller.linkModel.dropAll();
    },
  };

  rotateAddress();
  controller.scanModel = createScanModel(medium, controller);
  controller.linkModel = createLinkModel(medium, controller);
  medium.addController(controller);
  return controller;
};
