import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  createMyCode,
  getMyPendingCode,
  scanPairingCode,
} from '../../../redux/connections/pairingThunks';
import {selectConnection} from '../../../redux/connections/selectors';

const getPhase = ({connection, scannedSecretId, isScanning}) => {
  if (scannedSecretId !== null && connection?.secretId === scannedSecretId) {
    return 'confirmed';
  }
  if (isScanning) {
    return 'scanning';
  }
  return connection?.pairing ? 'waiting' : 'expired';
};

/**
 * One pairing, during which `myCode` never changes, because the peer may already have scanned it.
 * `initialConnectionId` is a pending connection, one to reconnect, or null. `phase` is 'scanning',
 * 'waiting', 'confirmed' or 'expired'. `saveScan` rejects like scanPairingCode.
 */
export const usePairing = initialConnectionId => {
  const dispatch = useDispatch();
  const [pendingCode] = useState(() => dispatch(getMyPendingCode(initialConnectionId)));
  const [myCode] = useState(() => pendingCode ?? dispatch(createMyCode()));
  const [connectionId, setConnectionId] = useState(initialConnectionId);
  const [isScanning, setIsScanning] = useState(pendingCode === null);
  const connection = useSelector(state => selectConnection(state, connectionId));

  // Confirmation and expiry both clear `pairing`. Only confirmation adopts its key.
  const [scannedSecretId, setScannedSecretId] = useState(null);
  if (connection?.pairing && connection.pairing.secretId !== scannedSecretId) {
    setScannedSecretId(connection.pairing.secretId);
  }

  const saveScan = async (peerCode, targetId = connectionId) => {
    setConnectionId(await dispatch(scanPairingCode({myCode, peerCode, connectionId: targetId})));
    setIsScanning(false);
  };

  return {
    myCode,
    connection,
    phase: getPhase({connection, scannedSecretId, isScanning}),
    saveScan,
    scanAgain: () => setIsScanning(true),
  };
};
