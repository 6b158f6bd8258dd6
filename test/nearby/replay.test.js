import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {createNearbyPair} from './createNearbyPair';

/** Returns a function that delivers a frame to the device's peripheral, as a write would. */
const interceptWrites = device => {
  const {radio} = device.services;
  const {startAdvertising} = radio;
  let onFrame;
  radio.startAdvertising = options => {
    onFrame = options.onFrame;
    return startAdvertising(options);
  };
  return frame => onFrame(frame);
};
