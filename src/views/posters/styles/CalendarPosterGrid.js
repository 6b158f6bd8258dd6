import {StyleSheet, View} from 'react-native';

import {getCalendarWeeks, WEEKDAY_INITIALS} from '../../../domain/calendar';
import PosterPhoto from '../PosterPhoto';
import PosterText from '../PosterText';

/** A day in `dayKeys` is light, and shows the one of `photos` that has its `dayKey`. */
const CalendarPosterGrid = ({monthKey, dayKeys, photos, colors}) => {
  const renderDay = ({day, dayKey}) => {
    const photo = photos.find(item => item.dayKey === dayKey);
    const isMarked = dayKeys.includes(dayKey);
    return (
      <View style={[styles.day, {backgroundColor: isMarked ? colors.ink : colors.shade}]}>
        {photo ? (
          <View style={styles.picture}>
            <PosterPhoto media={photo.media} />
          </View>
        ) : (
          <PosterText variant="label" color={isMarked ? colors.shade : colors.ink}>
            {day}
          </PosterText>
        )}
      </View>
    );
  };

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <PosterText
            key={index}
            variant="small"
            color={colors.ink}
            align="center"
            style={styles.fill}
          >
            {initial}
          </PosterText>
        ))}
      </View>
      {getCalendarWeeks(monthKey).map((week, weekIndex) => (
        <View key={weekIndex} style={[styles.row, styles.fill]}>
          {week.map((cell, index) => (
            <View key={index} style={styles.fill}>
              {cell && renderDay(cell)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flex: 5, gap: 5, minHeight: 170},
  row: {flexDirection: 'row', gap: 5},
  fill: {flex: 1},
  day: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 12},
  picture: {flex: 1, alignSelf: 'stretch', overflow: 'hidden', margin: 2, borderRadius: 10},
});

export default CalendarPosterGrid;
