import {useNavigation} from '@react-navigation/native';

import {formatCount, formatTotalDuration} from '../../domain/format';
import ConnectionAvatar from '../components/ConnectionAvatar';
import ListRow from '../components/ListRow';
import Text from '../components/Text';
import {useConnectionName} from '../hooks/useConnectionName';

const PersonTotalRow = ({connectionId, momentCount, durationMs}) => {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<ConnectionAvatar connectionId={connectionId} />}
      title={useConnectionName(connectionId)}
      subtitle={formatCount(momentCount, 'moment')}
      trailing={
        <Text variant="label" maxScale={1.4}>
          {formatTotalDuration(durationMs)}
        </Text>
      }
      onPress={() => navigation.navigate('Person', {connectionId})}
    />
  );
};

export default PersonTotalRow;
