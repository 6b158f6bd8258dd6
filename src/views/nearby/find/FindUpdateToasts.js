import {useEffect, useRef} from 'react';
import {useSelector, useStore} from 'react-redux';

import {getConnectionName} from '../../../domain/connections';
import {isRunning} from '../../../domain/finds';
import {selectConnection} from '../../../redux/connections/selectors';
import {selectFindsById} from '../../../redux/finds/selectors';
import {selectIsLocked} from '../../../redux/lock/selectors';
import {useToast} from '../../hooks/useToast';
import {describeEnd} from './describeFind';
import {useOpenFindConnectionId} from './useOpenFindConnectionId';

/** Returns the text for a change that the user did not make, or null. */
const describeUpdate = (find, previous, name) => {
  if (find.id !== previous?.id || find.state === previous.state) {
    return null;
  }
  if (isRunning(find)) {
    return previous.isAwaitingPeer ? `${name} allowed Find` : null;
  }
  return find.endReason === 'user' ? null : describeEnd(find, name);
};

/** Reports the start or end of a session while the user is on another screen. */
const FindUpdateToasts = () => {
  const store = useStore();
  const openConnectionId = useOpenFindConnectionId();
  const showToast = useToast();
  const finds = useSelector(selectFindsById);
  const previousFindsRef = useRef(finds);

  useEffect(() => {
    const previousFinds = previousFindsRef.current;
    previousFindsRef.current = finds;
    const state = store.getState();
    if (selectIsLocked(state)) {
      return;
    }
    for (const [connectionId, find] of Object.entries(finds)) {
      const name = getConnectionName(selectConnection(state, connectionId));
      const text = describeUpdate(find, previousFinds[connectionId], name);
      if (text && connectionId !== openConnectionId) {
        showToast(text);
      }
    }
  }, [finds, openConnectionId, showToast, store]);

  return null;
};

export default FindUpdateToasts;
