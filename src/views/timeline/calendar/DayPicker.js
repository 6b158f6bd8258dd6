import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, SPACING} from '../../../assets/dimensions';
import {formatMonth} from '../../../domain/format';
import {addMonths, getDayKey, MINUTE_MS} from '../../../domain/time';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import MonthCalendar from '../../components/MonthCalendar';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import OptionGrid from './OptionGrid';

const MONTHS_PER_YEAR = 12;

const VIEWS = {
  days: {unit: 'month', monthStep: 1, titleStyle: 'full', icon: 'menu-down', next: 'months'},
  months: {unit: 'year', monthStep: 12, titleStyle: 'year', icon: 'menu-up', next: 'days'},
};

/** A MonthCalendar from `firstMonthKey` to today. Its title switches to a year's months. */
const DayPicker = ({monthKey, firstMonthKey, markedMonthKeys = [], onMonthChange, getDayProps}) => {
  const {clock} = useServices();
  const nowMs = useNow(MINUTE_MS);
  const [viewName, setViewName] = useState('days');
  const view = VIEWS[viewName];
  const todayKey = getDayKey(nowMs, clock.getUtcOffsetMinutes(nowMs));
  // After a flight westward, a moment's stored day can be later than today.
  const lastMonthKey = [todayKey.slice(0, 7), ...markedMonthKeys].sort().at(-1);
  const title = formatMonth(monthKey, view.titleStyle);

  // The middle one of three sorted keys is `key`, limited to the range of the other two.
  const clampMonth = key => [firstMonthKey, key, lastMonthKey].sort()[1];

  const renderStepButton = (direction, label, icon) => {
    const nextMonthKey = clampMonth(addMonths(monthKey, direction * view.monthStep));
    return (
      <IconButton
        icon={icon}
        label={`${label} ${view.unit}`}
        color="text"
        isDisabled={formatMonth(nextMonthKey, view.titleStyle) === title}
        onPress={() => onMonthChange(nextMonthKey)}
      />
    );
  };

  const listMonthOptions = () =>
    Array.from({length: MONTHS_PER_YEAR}, (_, index) => {
      const value = addMonths(`${monthKey.slice(0, 4)}-01`, index);
      return {
        value,
        title: formatMonth(value, 'short'),
        isMarked: markedMonthKeys.includes(value),
        isDisabled: clampMonth(value) !== value,
      };
    });

  return (
    <View>
      <View style={styles.bar}>
        <Touchable
          label={`${title}, choose a month`}
          aria-expanded={viewName === 'months'}
          onPress={() => setViewName(view.next)}
          style={styles.title}
        >
          <Text variant="strong" maxScale={1.3}>
            {title}
          </Text>
          <Icon name={view.icon} color="secondaryText" />
        </Touchable>
        {renderStepButton(-1, 'Previous', 'chevron-left')}
        {renderStepButton(1, 'Next', 'chevron-right')}
      </View>
      <View style={styles.body}>
        {viewName === 'days' ? (
          <MonthCalendar
            monthKey={monthKey}
            getDayProps={dayKey => ({
              isToday: dayKey === todayKey,
              isDisabled: dayKey > todayKey,
              ...getDayProps(dayKey),
            })}
          />
        ) : (
          <OptionGrid
            label="Month"
            columnCount={3}
            options={listMonthOptions()}
            value={monthKey}
            onChange={value => {
              onMonthChange(value);
              setViewName('days');
            }}
            style={styles.months}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.sm,
  },
  // The height of six weeks, so that the step buttons of a bottom sheet stay under the finger.
  body: {minHeight: 6 * MIN_TOUCH_SIZE + SPACING.xl},
  months: {marginTop: SPACING.lg, rowGap: SPACING.lg},
});

export default DayPicker;
