import {useNavigation} from '@react-navigation/native';

import {formatCountdown} from '../../../domain/format';
import {SECOND_MS} from '../../../domain/time';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import {useConnectionName} from '../../hooks/useConnectionName';
import {useNow} from '../../hooks/useNow';

const RunningFindCard = ({find: {connectionId, state, expiresAt, isAwaitingUser}}) => {
  const navigation = useNavigation();
  const name = useConnectionName(connectionId);
  const countdown = formatCountdown(expiresAt - useNow(SECOND_MS));

  return (
    <ListCard>
      <ListRow
        icon="radar"
        title={isAwaitingUser ? `Find request from ${name}` : `Finding ${name}`}
        subtitle={state === 'active' ? `Ends in ${countdown}` : 'Waiting for an answer'}
        onPress={() => navigation.navigate('Find', {connectionId})}
      />
    </ListCard>
  );
};

export default RunningFindCard;
