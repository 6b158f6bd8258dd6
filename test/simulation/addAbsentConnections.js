import {formatPairingCode, HALF_BYTE_COUNT} from '../../src/domain/pairingCode';
import {
  confirmPairing,
  createMyCode,
  scanPairingCode,
} from '../../src/redux/connections/pairingThunks';

/** Adds active connections with people who have no simulated phone. */
export const addAbsentConnections = async (device, connectionCount) => {
  const {crypto} = device.services;
  for (let index = 0; index < connectionCount; index += 1) {
    const peerCode = formatPairingCode({
      profileId: crypto.randomUuid(),
      name: `Person ${index}`,
      half: crypto.randomBytes(HALF_BYTE_COUNT),
    });
    const myCode = device.dispatch(createMyCode());
    device.dispatch(confirmPairing(await device.dispatch(scanPairingCode({myCode, peerCode}))));
  }
};
