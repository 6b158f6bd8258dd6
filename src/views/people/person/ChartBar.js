import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import {formatDuration, formatMonth} from '../../../domain/format';
import {HOUR_MS} from '../../../domain/time';
import Text from '../../components/Text';
import {useTheme} from '../../theme/useTheme';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 4;
const VALUE_HEIGHT = 18;

const ChartBar = ({monthKey, durationMs, maxDurationMs, isCurrent}) => {
  const {colors} = useTheme();
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * durationMs) / maxDurationMs);
  const fillColor = isCurrent ? colors.accent : colors.secondary;
  const textColor = isCurrent ? 'text' : 'secondaryText';

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMonth(monthKey)}: ${formatDuration(durationMs)}`}
      style={styles.column}
    >
      <View style={styles.plot}>
        {durationMs > 0 && (
          <Text variant="small" color={textColor} align="center" maxScale={1} style={styles.value}>
            {durationMs < HOUR_MS ? '<1' : Math.round(durationMs / HOUR_MS)}
          </Text>
        )}
        <View
          style={[
            styles.bar,
            {height, backgroundColor: durationMs > 0 ? fillColor : colors.divider},
          ]}
        />
      </View>
      <Text variant="small" color={textColor} align="center" maxScale={1.3}>
        {formatMonth(monthKey, 'short')[0]}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  column: {flex: 1, gap: SPACING.xs},
  plot: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    height: MAX_BAR_HEIGHT + VALUE_HEIGHT,
  },
  // Three digits are wider than a column on a small phone, and would wrap.
  value: {width: 32},
  bar: {width: '74%', borderRadius: 6},
});

export default memo(ChartBar);
