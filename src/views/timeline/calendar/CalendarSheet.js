import {useState} from 'react';
import {useSelector} from 'react-redux';

import {formatCount, formatDayKey, formatMonth} from '../../../domain/format';
import {selectMomentCountsByDay, selectTimelineMonthKeys} from '../../../redux/timeline/selectors';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import {useToast} from '../../hooks/useToast';
import DayPicker from './DayPicker';

/** Calls `onSelect` with a yyyy-mm-dd or yyyy-mm key. The person must have a moment. */
const CalendarSheet = ({connectionId, onSelect, onClose}) => {
  const showToast = useToast();
  const monthKeys = useSelector(state => selectTimelineMonthKeys(state, connectionId));
  const [monthKey, setMonthKey] = useState(monthKeys[0]);
  const countsByDay = useSelector(state => selectMomentCountsByDay(state, monthKey, connectionId));

  const selectDay = dayKey => {
    if (!countsByDay[dayKey]) {
      showToast(`No moments on ${formatDayKey(dayKey, 'medium')}`);
    }
    onSelect(dayKey);
  };

  const getDayProps = dayKey => ({
    ...(countsByDay[dayKey] && {mark: 'soft', isDisabled: false}),
    description: formatCount(countsByDay[dayKey] ?? 0, 'moment'),
    onPress: selectDay,
  });

  const hasMoments = monthKeys.includes(monthKey);

  return (
    <BottomSheet
      isVisible
      title="Jump to a day"
      onClose={onClose}
      footer={
        <Button
          title={`${hasMoments ? 'Go to' : 'No moments in'} ${formatMonth(monthKey)}`}
          variant="tonal"
          isDisabled={!hasMoments}
          onPress={() => onSelect(monthKey)}
        />
      }
    >
      <DayPicker
        monthKey={monthKey}
        firstMonthKey={monthKeys.at(-1)}
        markedMonthKeys={monthKeys}
        onMonthChange={setMonthKey}
        getDayProps={getDayProps}
      />
    </BottomSheet>
  );
};

export default CalendarSheet;
