import {selectConnection} from '../connections/selectors';
import {selectProfile} from '../profile/selectors';

/** Whether Say hi and Find are possible with a connection, whatever the distance. */
export const selectCanExchangeMessages = (state, connectionId) =>
  selectConnection(state, connectionId)?.state === 'active' &&
  selectProfile(state).detectionEnabled;
