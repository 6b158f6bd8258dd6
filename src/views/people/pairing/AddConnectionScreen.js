import {useState} from 'react';

import PairingFlow from './PairingFlow';

/** The optional route parameter `connectionId` is a pending connection, or one to reconnect. */
const AddConnectionScreen = ({route}) => {
  const [attempt, setAttempt] = useState({
    index: 0,
    connectionId: route.params?.connectionId ?? null,
  });

  return (
    <PairingFlow
      key={attempt.index}
      initialConnectionId={attempt.connectionId}
      onRestart={connectionId => setAttempt({index: attempt.index + 1, connectionId})}
    />
  );
};

export default AddConnectionScreen;
