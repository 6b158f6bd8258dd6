import {useDispatch, useSelector} from 'react-redux';

import {getGreetingWaitMs} from '../../../domain/greetings';
import {
  selectCanSayHi,
  selectGreetings,
  selectIsSendingHi,
} from '../../../redux/greetings/selectors';
import {sayHi} from '../../../redux/greetings/thunks';
import {useConnectionName} from '../../hooks/useConnectionName';
import {useNow} from '../../hooks/useNow';
import {useToast} from '../../hooks/useToast';
import {useWaitMs} from '../../hooks/useWaitMs';

/** `sendHi` reports its result in a toast, so the user can leave the screen meanwhile. */
export const useSayHi = connectionId => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const nowMs = useNow();
  const greetings = useSelector(selectGreetings);
  const waitMs = useWaitMs(timeMs =>
    getGreetingWaitMs(greetings, {connectionId, direction: 'sent'}, timeMs),
  );
  const name = useConnectionName(connectionId);

  const sendHi = async () => {
    const isDelivered = await dispatch(sayHi(connectionId));
    showToast(isDelivered ? `You said hi to ${name}` : 'Not nearby anymore');
  };

  return {
    sendHi,
    canSayHi: useSelector(state => selectCanSayHi(state, connectionId, nowMs)),
    isSending: useSelector(state => selectIsSendingHi(state, connectionId)),
    waitMs,
  };
};
