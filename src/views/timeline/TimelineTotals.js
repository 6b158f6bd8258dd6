import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {getConnectionName} from '../../domain/connections';
import {formatCount, formatTotalDuration} from '../../domain/format';
import {selectConnection} from '../../redux/connections/selectors';
import {selectTotals} from '../../redux/moments/selectors';
import Text from '../components/Text';

const selectTotalsText = (state, connectionId) => {
  const {momentCount, durationMs} = selectTotals(state, connectionId);
  const connection = selectConnection(state, connectionId);
  const company = connection ? `with ${getConnectionName(connection)}` : 'together';
  return `${formatCount(momentCount, 'moment')} · ${formatTotalDuration(durationMs)} ${company}`;
};

/** Selects the totals itself, so that a sighting does not render the screen again. */
const TimelineTotals = ({connectionId}) => {
  const totalsText = useSelector(state => selectTotalsText(state, connectionId));

  return (
    <Text variant="caption" color="onHeader" maxScale={1.4} numberOfLines={2} style={styles.totals}>
      {totalsText}
    </Text>
  );
};

const styles = StyleSheet.create({
  totals: {marginTop: -3},
});

export default TimelineTotals;
