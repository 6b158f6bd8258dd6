import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import {getConnectionName} from '../../../domain/connections';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import DetectionBanner from '../../nearby/DetectionBanner';
import MyCodeCard from './MyCodeCard';
import PairingSuccess from './PairingSuccess';
import ScanPanel from './ScanPanel';
import {usePairing} from './usePairing';
import WaitingPanel from './WaitingPanel';

/** `onRestart(connectionId)` replaces this component with one that has a new code. */
const PairingFlow = ({initialConnectionId, onRestart}) => {
  const isFocused = useIsFocused();
  const {myCode, connection, phase, saveScan, scanAgain} = usePairing(initialConnectionId);
  const [isReconnect, setIsReconnect] = useState(false);
  // Confirmation makes a new connection active too, so the state before it decides.
  if (!isReconnect && phase !== 'confirmed' && connection && connection.state !== 'pending') {
    setIsReconnect(true);
  }

  return (
    <Screen
      title={isReconnect ? 'Reconnect' : 'Add connection'}
      subtitle={isReconnect && connection && `with ${getConnectionName(connection)}`}
    >
      {(phase === 'scanning' || phase === 'waiting') && (
        <>
          <DetectionBanner title="Connecting can’t finish yet" isBlockingOnly />
          <MyCodeCard code={myCode} isWaiting={phase === 'waiting'} />
        </>
      )}
      {phase === 'scanning' && <ScanPanel isNewConnection={!connection} saveScan={saveScan} />}
      {phase === 'waiting' && <WaitingPanel connection={connection} onScanAgain={scanAgain} />}
      {phase === 'confirmed' && (
        <PairingSuccess
          connection={connection}
          isReconnect={isReconnect}
          onAddAnother={() => onRestart(null)}
        />
      )}
      {/* Cancel also clears the scan, while the screen is closing. */}
      {phase === 'expired' && isFocused && (
        <EmptyState
          icon="timer-sand-complete"
          title="This scan has expired"
          message="They didn’t scan you within a day. Try again when you’re together."
        >
          <Button title="Start again" onPress={() => onRestart(connection?.id ?? null)} />
        </EmptyState>
      )}
    </Screen>
  );
};

export default PairingFlow;
