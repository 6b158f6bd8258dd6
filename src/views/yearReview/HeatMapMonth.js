import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {getCalendarWeeks} from '../../domain/calendar';
import {formatCount, formatMonth} from '../../domain/format';
import {getHeatLevel} from '../../domain/yearReview';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {useHeatColors} from './useHeatColors';

/** A month with a moment opens its book. */
const HeatMapMonth = ({monthKey, days}) => {
  const navigation = useNavigation();
  const heatColors = useHeatColors();
  const weeks = getCalendarWeeks(monthKey);
  const dayCount = weeks.flat().filter(cell => cell && days[cell.dayKey]).length;
  const monthName = formatMonth(monthKey, 'name');
  const content = (
    <>
      <Text variant="small" color={dayCount > 0 ? 'text' : 'secondaryText'} maxScale={1.15}>
        {monthName}
      </Text>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((cell, index) => (
            <View
              key={index}
              style={[
                styles.day,
                cell && {backgroundColor: heatColors[getHeatLevel(days[cell.dayKey])]},
              ]}
            />
          ))}
        </View>
      ))}
    </>
  );

  return dayCount > 0 ? (
    <Touchable
      label={`${monthName}, ${formatCount(dayCount, 'day')} together`}
      onPress={() => navigation.navigate('Book', {monthKey})}
      style={styles.month}
    >
      {content}
    </Touchable>
  ) : (
    <View aria-hidden style={styles.month}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  month: {gap: 2},
  week: {flexDirection: 'row', gap: 2},
  day: {flex: 1, aspectRatio: 1, borderRadius: 3},
});

export default HeatMapMonth;
