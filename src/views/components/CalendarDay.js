import {View} from 'react-native';

import {MIN_TOUCH_SIZE, RADII} from '../../assets/dimensions';
import {formatDayKey} from '../../domain/format';
import {createStylesHook} from '../theme/createStylesHook';
import Text from './Text';
import Touchable from './Touchable';

const TEXT_COLORS = {none: 'secondaryText', soft: 'onPrimaryContainer', strong: 'onPrimary'};

/** `mark` is 'none', 'soft' or 'strong'. Screen readers hear `description` after the date. */
const CalendarDay = ({day, dayKey, mark = 'none', description, isToday, isDisabled, onPress}) => {
  const styles = useStyles();
  const label = [formatDayKey(dayKey, 'long'), description].filter(Boolean).join(', ');
  const circle = (
    <View style={[styles.circle, styles[mark], isToday && styles.today]}>
      <Text variant="label" color={TEXT_COLORS[mark]} maxScale={1.3}>
        {day}
      </Text>
    </View>
  );

  return onPress ? (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress(dayKey)}
      style={styles.target}
    >
      {circle}
    </Touchable>
  ) : (
    <View style={styles.target}>{circle}</View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  target: {alignItems: 'center', justifyContent: 'center', height: MIN_TOUCH_SIZE},
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: RADII.round,
  },
  soft: {backgroundColor: colors.primaryContainer},
  strong: {backgroundColor: colors.primary},
  today: {borderWidth: 1.5, borderColor: colors.primary},
}));

export default CalendarDay;
