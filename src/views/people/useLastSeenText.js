import {useSelector} from 'react-redux';

import {selectIsTogetherNow, selectPresence} from '../../redux/presence/selectors';
import {useNow} from '../hooks/useNow';
import {useTimeFormat} from '../hooks/useTimeFormat';

/** Selects the text, not the time, so that most sightings cause no render. */
export const useLastSeenText = connectionId => {
  const nowMs = useNow();
  const {formatRelativeTime} = useTimeFormat();

  return useSelector(state => {
    if (selectIsTogetherNow(state, connectionId)) {
      return 'Together now';
    }
    const {lastSeenAt} = selectPresence(state, connectionId);
    return lastSeenAt === null
      ? 'Not seen yet'
      : `Last seen ${formatRelativeTime(lastSeenAt, nowMs)}`;
  });
};
