import {useSelector} from 'react-redux';

import {getConnectionName} from '../../domain/connections';
import {formatCount, formatTotalDuration} from '../../domain/format';
import {selectConnection} from '../../redux/connections/selectors';
import {selectTotals} from '../../redux/moments/selectors';
import Text from '../components/Text';

const selectTotalsText = (state, connectionId) => {
  const {momentCount, durationMs} = selectTotals(state, connectionId);
  if (momentCount === 0) {
    return null;
  }
  const connection = selectConnection(state, connectionId);
  const company = connection ? `with ${getConnectionName(connection)}` : 'together';
  return `${formatCount(momentCount, 'moment')} · ${formatTotalDuration(durationMs)} ${company}`;
};

/** Selects the totals itself, so that a sighting does not render the screen again. */
const TimelineTitle = ({connectionId}) => {
  const totalsText = useSelector(state => selectTotalsText(state, connectionId));

  return (
    <>
      <Text role="heading" aria-level={1} variant="title" color="onHeader">
        Timeline
      </Text>
      {totalsText && (
        <Text variant="caption" color="onHeader" maxScale={1.4} numberOfLines={2}>
          {totalsText}
        </Text>
      )}
    </>
  );
};

export default TimelineTitle;
