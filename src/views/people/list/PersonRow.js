import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useSelector} from 'react-redux';

import {getConnectionName} from '../../../domain/connections';
import {formatTotalDuration} from '../../../domain/format';
import {selectConnection} from '../../../redux/connections/selectors';
import {selectIsKeyMissing} from '../../../redux/detection/selectors';
import {selectTotalDurationMs} from '../../../redux/people/selectors';
import ConnectionAvatar from '../../components/ConnectionAvatar';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import {useIsTextCramped} from '../../hooks/useIsTextCramped';
import {getWaitingText} from '../pairing/getWaitingText';
import StatePill from '../StatePill';
import {useLastSeenText} from '../useLastSeenText';

const PersonRow = ({connectionId}) => {
  const navigation = useNavigation();
  const isTextCramped = useIsTextCramped();
  const connection = useSelector(state => selectConnection(state, connectionId));
  const isKeyMissing = useSelector(state => selectIsKeyMissing(state, connectionId));
  const totalText = useSelector(state =>
    formatTotalDuration(selectTotalDurationMs(state, connectionId)),
  );
  const lastSeenText = useLastSeenText(connectionId);
  const isPending = connection.state === 'pending';
  const statusText = isKeyMissing ? 'Needs reconnecting' : lastSeenText;

  return (
    <ListRow
      title={getConnectionName(connection)}
      subtitle={connection.pairing ? getWaitingText(connection) : statusText}
      leading={!isTextCramped && <ConnectionAvatar connectionId={connectionId} size={48} />}
      titleAccessory={<StatePill state={connection.state} />}
      trailing={
        !isPending && (
          <Text variant="label" maxScale={1.3}>
            {totalText}
          </Text>
        )
      }
      onPress={() => navigation.navigate(isPending ? 'AddConnection' : 'Person', {connectionId})}
    />
  );
};

export default memo(PersonRow);
