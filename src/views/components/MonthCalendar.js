import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {getCalendarWeeks, WEEKDAY_INITIALS} from '../../domain/calendar';
import CalendarDay from './CalendarDay';
import Text from './Text';

/** `getDayProps(dayKey)` returns the props of that day's CalendarDay, or nothing for a plain day. */
const MonthCalendar = ({monthKey, getDayProps}) => (
  <View>
    <View aria-hidden style={[styles.week, styles.weekdays]}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <Text
          key={index}
          variant="small"
          color="secondaryText"
          align="center"
          maxScale={1.3}
          style={styles.cell}
        >
          {initial}
        </Text>
      ))}
    </View>
    {getCalendarWeeks(monthKey).map((week, weekIndex) => (
      <View key={weekIndex} style={styles.week}>
        {week.map((cell, index) => (
          <View key={index} style={styles.cell}>
            {cell && <CalendarDay {...cell} {...getDayProps(cell.dayKey)} />}
          </View>
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  week: {flexDirection: 'row'},
  weekdays: {paddingVertical: SPACING.xs},
  cell: {flex: 1},
});

export default MonthCalendar;
