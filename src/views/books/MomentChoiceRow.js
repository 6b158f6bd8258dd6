import {formatDate} from '../../domain/format';
import ConnectionAvatar from '../components/ConnectionAvatar';
import Icon from '../components/Icon';
import ListRow from '../components/ListRow';
import {useConnectionName} from '../hooks/useConnectionName';
import {useTimeFormat} from '../hooks/useTimeFormat';

const MomentChoiceRow = ({moment, onPress}) => {
  const {formatTimeRange} = useTimeFormat();
  const date = formatDate(moment.startAt, moment.startOffsetMinutes, 'short');

  return (
    <ListRow
      leading={<ConnectionAvatar connectionId={moment.connectionId} />}
      title={useConnectionName(moment.connectionId)}
      subtitle={`${date} · ${formatTimeRange(moment)}`}
      trailing={moment.favorite && <Icon name="heart" size={16} color="primary" label="Favorite" />}
      onPress={onPress}
    />
  );
};

export default MomentChoiceRow;
