import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import {useServices} from '../../hooks/useServices';
import OptionGrid from '../calendar/OptionGrid';

const COLUMN_COUNT = 6;
const MINUTE_STEP = 5;

const PERIOD_OPTIONS = [
  {value: 0, title: 'AM'},
  {value: 12, title: 'PM'},
];

const padNumber = value => String(value).padStart(2, '0');

const MINUTE_OPTIONS = Array.from({length: 60 / MINUTE_STEP}, (_, index) => {
  const value = index * MINUTE_STEP;
  return {value, title: `:${padNumber(value)}`};
});

const listHourOptions = hourCount =>
  Array.from({length: hourCount}, (_, value) => ({
    value,
    title: hourCount === 24 ? padNumber(value) : String(value || 12),
  }));

/** Two taps choose any multiple of 5 minutes, and the step buttons reach the others. */
const TimePicker = ({minuteOfDay, onChange}) => {
  const hourCount = useServices().clock.uses24HourFormat() ? 24 : 12;
  const minute = minuteOfDay % 60;
  const hour = Math.floor(minuteOfDay / 60) % hourCount;
  const periodStartHour = Math.floor(minuteOfDay / 60) - hour;

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="overline" color="secondaryText" style={styles.label}>
          Hour
        </Text>
        {hourCount === 12 && (
          <OptionGrid
            label="Half of the day"
            columnCount={2}
            options={PERIOD_OPTIONS}
            value={periodStartHour}
            onChange={value => onChange((value + hour) * 60 + minute)}
            style={styles.periods}
          />
        )}
      </View>
      <OptionGrid
        label="Hour"
        columnCount={COLUMN_COUNT}
        options={listHourOptions(hourCount)}
        value={hour}
        onChange={value => onChange((periodStartHour + value) * 60 + minute)}
      />
      <View style={styles.heading}>
        <Text variant="overline" color="secondaryText" style={styles.label}>
          Minute
        </Text>
        <IconButton
          icon="minus"
          label="One minute earlier"
          color="onPrimaryContainer"
          onPress={() => onChange(minuteOfDay - 1)}
        />
        <Text variant="label">{padNumber(minute)}</Text>
        <IconButton
          icon="plus"
          label="One minute later"
          color="onPrimaryContainer"
          onPress={() => onChange(minuteOfDay + 1)}
        />
      </View>
      <OptionGrid
        label="Minute"
        columnCount={COLUMN_COUNT}
        options={MINUTE_OPTIONS}
        value={minute}
        onChange={value => onChange(minuteOfDay - minute + value)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1, paddingLeft: 6, paddingVertical: SPACING.sm},
  periods: {width: 116},
});

export default TimePicker;
