import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {formatCount, formatMonth, formatTotalDuration} from '../../domain/format';
import {getMonthSummary} from '../../redux/moments/selectors';
import {selectFilteredMonthMoments} from '../../redux/timeline/selectors';
import Text from '../components/Text';

const selectTotalsText = (state, monthKey, connectionId) => {
  const moments = selectFilteredMonthMoments(state, monthKey, connectionId);
  // After the deletion of a month's last moment, this runs before the list removes the heading.
  if (moments.length === 0) {
    return null;
  }
  const {momentCount, durationMs} = getMonthSummary(moments);
  return `${formatCount(momentCount, 'moment')} · ${formatTotalDuration(durationMs)}`;
};

const MonthHeading = ({monthKey, connectionId}) => {
  const totalsText = useSelector(state => selectTotalsText(state, monthKey, connectionId));

  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading">
        {formatMonth(monthKey)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {totalsText}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: 20,
    paddingTop: 14,
    paddingBottom: SPACING.xs,
  },
});

export default MonthHeading;
