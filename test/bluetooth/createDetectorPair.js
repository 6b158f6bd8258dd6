import nodeCrypto from 'node:crypto';
import {createDetector} from '../../src/bluetooth/createDetector';
import {MINUTE_MS} from '../../src/domain/time';
import {createCrypto} from '../../src/native/createCrypto';
import {createRadios} from '../simulation/createRadios';

export const CONNECTION_ID = 'connection';

/** Two detectors without the store that share a key, one minute after meeting with closed apps. */
export const createDetectorPair = async (optionsA, optionsB, seed) => {
  const radios = createRadios(seed);
  const {nextBytes} = radios.medium.random;
  const crypto = {...createCrypto(nodeCrypto), randomBytes: nextBytes};
  const sharedKey = nextBytes(32);
  const reportError = error => {
    throw error;
  };

  const [nodeA, nodeB] = [optionsA, optionsB].map((options, role) => {
    const node = {...radios.addNode(options), messages: [], readings: []};
    node.detector = createDetector(
      {...node.services, crypto, reportError},
      {
        onSighting: () => {},
        onMessage: message => node.messages.push(message),
        onRssi: ({rssi}) => node.readings.push(rssi),
        onScanErrorChange: () => {},
      },
    );
    node.detector.setRadioAvailable(true);
    node.detector.setKeys({
      deviceSecret: nextBytes(32),
      keys: [{connectionId: CONNECTION_ID, secretId: 'secret', sharedKey, role, isPending: false}],
    });
    node.send = (kind, fields) =>
      node.detector.sendMessage({
        connectionId: CONNECTION_ID,
        kind,
        timeoutMs: MINUTE_MS,
        ...fields,
      });
    node.backgroundRunner.start();
    return node;
  });

  await radios.advanceTime(MINUTE_MS / 2);
  [nodeA, nodeB].forEach(node => node.phone.setAppState('background'));
  await radios.advanceTime(MINUTE_MS / 2);
  const setDistance = distance => radios.medium.setDistance(nodeA.phone, nodeB.phone, distance);
  return {...radios, nodeA, nodeB, setDistance};
};
