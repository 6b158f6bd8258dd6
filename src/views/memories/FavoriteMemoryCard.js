import {formatDate, formatDuration} from '../../domain/format';
import {getDurationMs} from '../../domain/moments';
import Card from '../components/Card';
import ConnectionAvatar from '../components/ConnectionAvatar';
import Icon from '../components/Icon';
import ListRow from '../components/ListRow';
import {useConnectionName} from '../hooks/useConnectionName';
import {formatMemoryTitle} from './memoryText';

/** A favorite that has no note, photo or clip. */
const FavoriteMemoryCard = ({moment, onPress, style}) => {
  const name = useConnectionName(moment.connectionId);
  const date = formatDate(moment.startAt, moment.startOffsetMinutes, 'short');

  return (
    <Card isPadded={false} style={style}>
      <ListRow
        leading={<ConnectionAvatar connectionId={moment.connectionId} />}
        title={formatMemoryTitle(moment, name)}
        subtitle={`${date} · ${formatDuration(getDurationMs(moment))}`}
        trailing={<Icon name="heart" size={16} color="primary" label="Favorite" />}
        hasChevron={false}
        onPress={onPress}
      />
    </Card>
  );
};

export default FavoriteMemoryCard;
