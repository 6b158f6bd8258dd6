import {useSelector} from 'react-redux';

import {getConnectionName} from '../../domain/connections';
import {selectConnection} from '../../redux/connections/selectors';

export const useConnectionName = connectionId => {
  const connection = useSelector(state => selectConnection(state, connectionId));
  return connection ? getConnectionName(connection) : '';
};
