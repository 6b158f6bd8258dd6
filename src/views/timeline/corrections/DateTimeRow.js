import {useState} from 'react';
import {View} from 'react-native';

import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../../assets/dimensions';
import {getMinuteOfDay} from '../../../domain/corrections';
import {formatDayKey} from '../../../domain/format';
import {getDayKey} from '../../../domain/time';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {createStylesHook} from '../../theme/createStylesHook';
import DayPicker from '../calendar/DayPicker';
import TimePicker from './TimePicker';

const FIRST_MONTH_KEY = '1971-01';

/** A zoned time as two buttons. `pickerKind` ('date', 'time' or null) opens a picker below them. */
const DateTimeRow = ({
  title,
  time,
  pickerKind,
  onPickerKindChange,
  onDayChange,
  onMinuteChange,
}) => {
  const styles = useStyles();
  const {formatTime} = useTimeFormat();
  const [browsedMonthKey, setBrowsedMonthKey] = useState(null);
  const selectedDayKey = getDayKey(time.timeMs, time.offsetMinutes);

  const renderButton = (kind, text) => {
    const isOpen = kind === pickerKind;
    return (
      <Touchable
        label={`${title} ${kind}, ${text}`}
        aria-expanded={isOpen}
        onPress={() => {
          setBrowsedMonthKey(null);
          onPickerKindChange(isOpen ? null : kind);
        }}
        style={[styles.button, isOpen && styles.openButton]}
      >
        <Text variant="label" color={isOpen ? 'onPrimaryContainer' : 'text'}>
          {text}
        </Text>
      </Touchable>
    );
  };

  const getDayProps = dayKey => ({
    ...(dayKey === selectedDayKey && {mark: 'strong', description: 'selected'}),
    onPress: () => {
      onDayChange(dayKey);
      onPickerKindChange(null);
    },
  });

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <View style={styles.buttons}>
          {renderButton('date', formatDayKey(selectedDayKey, 'medium'))}
          {renderButton('time', formatTime(time.timeMs, time.offsetMinutes))}
        </View>
      </View>
      {pickerKind === 'date' && (
        <DayPicker
          monthKey={browsedMonthKey ?? selectedDayKey.slice(0, 7)}
          firstMonthKey={FIRST_MONTH_KEY}
          onMonthChange={setBrowsedMonthKey}
          getDayProps={getDayProps}
        />
      )}
      {pickerKind === 'time' && (
        <TimePicker minuteOfDay={getMinuteOfDay(time)} onChange={onMinuteChange} />
      )}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  container: {gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: 10},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, paddingRight: 3},
  title: {flexGrow: 1, paddingLeft: 6},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%'},
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.photo,
    backgroundColor: colors.background,
  },
  openButton: {backgroundColor: colors.primaryContainer},
}));

export default DateTimeRow;
