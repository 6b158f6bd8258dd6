import {View} from 'react-native';

import {MIN_TOUCH_SIZE, RADII} from '../../../assets/dimensions';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {createStylesHook} from '../../theme/createStylesHook';

const TEXT_COLORS = {plain: 'text', marked: 'onPrimaryContainer', selected: 'onPrimary'};

/** One choice among `options`: `[{value, title, isMarked, isDisabled}]`. */
const OptionGrid = ({label, options, value, columnCount, onChange, style}) => {
  const styles = useStyles();
  // Rounded down, so that the last column never wraps.
  const width = `${Math.floor(1000 / columnCount) / 10}%`;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.grid, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const unselectedState = option.isMarked ? 'marked' : 'plain';
        const state = isSelected ? 'selected' : unselectedState;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, {width}]}
          >
            <View style={[styles.option, styles[state]]}>
              <Text variant="label" color={TEXT_COLORS[state]} maxScale={1.4}>
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  target: {height: MIN_TOUCH_SIZE, padding: 3},
  option: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.photo},
  plain: {borderWidth: 1, borderColor: colors.divider},
  marked: {backgroundColor: colors.primaryContainer},
  selected: {backgroundColor: colors.primary},
}));

export default OptionGrid;
