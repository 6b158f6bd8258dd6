import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import {setRangeDay, setRangeMinute} from '../../../domain/corrections';
import {formatDuration} from '../../../domain/format';
import ListCard from '../../components/ListCard';
import SectionLabel from '../../components/SectionLabel';
import Text from '../../components/Text';
import {useServices} from '../../hooks/useServices';
import DateTimeRow from './DateTimeRow';

const EDGE_TITLES = {start: 'Start', end: 'End'};

/** Edits a time range of src/domain/corrections.js. At most one picker is open. */
const TimeRangeField = ({range, onChange}) => {
  const {getUtcOffsetMinutes} = useServices().clock;
  const [picker, setPicker] = useState(null);
  const durationMs = range.end.timeMs - range.start.timeMs;

  return (
    <>
      <View style={styles.heading}>
        <SectionLabel>When</SectionLabel>
        <Text
          aria-live="polite"
          variant="label"
          style={styles.duration}
          color={durationMs > 0 ? 'secondaryText' : 'error'}
        >
          {durationMs > 0 ? `${formatDuration(durationMs)} together` : 'Choose a later end'}
        </Text>
      </View>
      <ListCard>
        {Object.entries(EDGE_TITLES).map(([edge, title]) => (
          <DateTimeRow
            key={edge}
            title={title}
            time={range[edge]}
            pickerKind={picker?.edge === edge ? picker.kind : null}
            onPickerKindChange={kind => setPicker({edge, kind})}
            onDayChange={dayKey => onChange(setRangeDay(range, edge, dayKey, getUtcOffsetMinutes))}
            onMinuteChange={minuteOfDay =>
              onChange(setRangeMinute(range, edge, minuteOfDay, getUtcOffsetMinutes))
            }
          />
        ))}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  duration: {marginHorizontal: SPACING.xs},
});

export default TimeRangeField;
