import {View} from 'react-native';

import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../assets/dimensions';
import {createStylesHook} from '../theme/createStylesHook';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const SELECTED_COLORS = {radio: 'background', checkbox: 'onPrimaryContainer'};

/** `role` is 'radio' for one choice of several, 'checkbox' for a toggle, or 'button'. */
const Chip = ({
  title,
  icon,
  role = 'button',
  isSelected = false,
  label = title,
  ...touchableProps
}) => {
  const styles = useStyles();
  const color = isSelected ? SELECTED_COLORS[role] : 'text';
  const iconName = isSelected && role === 'checkbox' ? 'check' : icon;

  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles[role]]}>
        {iconName && <Icon name={iconName} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  target: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 260,
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADII.round,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  radio: {borderColor: colors.text, backgroundColor: colors.text},
  checkbox: {borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer},
  title: {flexShrink: 1},
}));

export default Chip;
