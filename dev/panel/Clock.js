import {useSyncExternalStore} from 'react';

const REFRESH_INTERVAL_MS = 250;

const subscribeToRefresh = listener => {
  const intervalId = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(intervalId);
};

/** Shows the simulated time. `format` holds Intl.DateTimeFormat options. */
const Clock = ({preview, format}) => {
  const formatTime = () => new Date(preview.getTimeMs()).toLocaleString([], format);
  return <time>{useSyncExternalStore(subscribeToRefresh, formatTime)}</time>;
};

export default Clock;
