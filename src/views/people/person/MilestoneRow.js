import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {formatDate, formatDuration} from '../../../domain/format';
import {getDurationMs} from '../../../domain/moments';
import ListRow from '../../components/ListRow';

/** Opens the moment that `selectMoment(state, connectionId)` returns. */
const MilestoneRow = ({connectionId, selectMoment, ...rowProps}) => {
  const navigation = useNavigation();
  const moment = useSelector(state => selectMoment(state, connectionId));
  const dateText = formatDate(moment.startAt, moment.startOffsetMinutes, 'medium');

  return (
    <ListRow
      subtitle={`${dateText} · ${formatDuration(getDurationMs(moment))}`}
      onPress={() => navigation.navigate('Moment', {momentId: moment.id})}
      {...rowProps}
    />
  );
};

export default MilestoneRow;
