import {useSelector} from 'react-redux';

import {getConnectionName} from '../../domain/connections';
import {selectConnection} from '../../redux/connections/selectors';

/** Returns an empty string for a deleted connection, which a closing screen can still refer to. */
export const useConnectionName = connectionId =>
  useSelector(state => {
    const connection = selectConnection(state, connectionId);
    return connection ? getConnectionName(connection) : '';
  });
