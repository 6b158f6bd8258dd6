import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {formatMonth} from '../../../domain/format';
import {listChartMonthKeys} from '../../../domain/monthlyChart';
import {getMonthKey, HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {selectMonths} from '../../../redux/moments/selectors';
import {selectMonthDurationMs} from '../../../redux/people/selectors';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import ChartBar from './ChartBar';

const formatShortMonth = monthKey =>
  `${formatMonth(monthKey, 'short')} ${formatMonth(monthKey, 'year')}`;

// A sighting then renders the chart at most once a minute.
const roundToMinutes = durationMs => Math.round(durationMs / MINUTE_MS) * MINUTE_MS;

/** For a connection that has a moment. */
const MonthlyChart = ({connectionId}) => {
  const {clock} = useServices();
  const nowMs = useNow(HOUR_MS);
  const [pageIndex, setPageIndex] = useState(0);
  const lastMonthKey = useSelector(state => selectMonths(state, connectionId)[0]?.monthKey);
  const firstMonthKey = useSelector(state => selectMonths(state, connectionId).at(-1)?.monthKey);
  const currentMonthKey = getMonthKey(nowMs, clock.getUtcOffsetMinutes(nowMs));
  const monthKeys = listChartMonthKeys({currentMonthKey, lastMonthKey, pageIndex});
  const durationsMs = useSelector(
    state =>
      monthKeys.map(monthKey =>
        roundToMinutes(selectMonthDurationMs(state, connectionId, monthKey)),
      ),
    shallowEqual,
  );
  const maxDurationMs = Math.max(HOUR_MS, ...durationsMs);
  const hasEarlierPage = firstMonthKey < monthKeys[0];

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <Text role="heading" aria-level={2} variant="strong">
          Your story so far
        </Text>
        <Text variant="caption" color="secondaryText">
          Hours a month
        </Text>
      </View>
      <View style={styles.bars}>
        {monthKeys.map((monthKey, index) => (
          <ChartBar
            key={monthKey}
            monthKey={monthKey}
            durationMs={durationsMs[index]}
            maxDurationMs={maxDurationMs}
            isCurrent={monthKey === currentMonthKey}
          />
        ))}
      </View>
      {(hasEarlierPage || pageIndex > 0) && (
        <View style={[styles.row, styles.pager]}>
          <IconButton
            icon="chevron-left"
            label="Earlier months"
            color="text"
            isDisabled={!hasEarlierPage}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Text
            aria-live="polite"
            variant="caption"
            color="secondaryText"
            align="center"
            style={styles.range}
          >
            {`${formatShortMonth(monthKeys[0])} – ${formatShortMonth(monthKeys.at(-1))}`}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Later months"
            color="text"
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  header: {flexWrap: 'wrap', columnGap: SPACING.sm},
  bars: {flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -SPACING.xs},
  pager: {margin: -SPACING.md, marginTop: -SPACING.sm},
  range: {flex: 1},
});

export default MonthlyChart;
