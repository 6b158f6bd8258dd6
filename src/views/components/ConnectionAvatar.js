import {useSelector} from 'react-redux';

import {getConnectionName} from '../../domain/connections';
import {selectConnection} from '../../redux/connections/selectors';
import Avatar from './Avatar';

const ConnectionAvatar = ({connectionId, ...avatarProps}) => {
  const connection = useSelector(state => selectConnection(state, connectionId));
  if (!connection) {
    return null;
  }

  return (
    <Avatar
      name={getConnectionName(connection)}
      colorIndex={connection.colorIndex}
      picture={connection.picture}
      {...avatarProps}
    />
  );
};

export default ConnectionAvatar;
