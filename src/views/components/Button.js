import {StyleSheet} from 'react-native';

import {CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING} from '../../assets/dimensions';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useTheme} from '../theme/useTheme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  tonal: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  text: {foreground: 'onPrimaryContainer'},
  destructive: {background: 'error', foreground: 'onError'},
  destructiveText: {foreground: 'error'},
  inverse: {background: 'white', foreground: 'brandDark'},
  inverseText: {foreground: 'onHeader'},
};

/** If `onPress` returns a promise, the button is busy and ignores taps until it settles. */
const Button = ({
  title,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  onPress,
  style,
  label = title,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const [runAction, isRunning] = useAsyncAction(onPress);
  const {background, foreground} = VARIANTS[variant];
  const showsSpinner = Boolean(isBusy || isRunning);

  return (
    <Touchable
      label={label}
      aria-busy={showsSpinner}
      onPress={() => {
        if (!isBusy) {
          runAction();
        }
      }}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor: colors[background]},
        style,
      ]}
      {...touchableProps}
    >
      {showsSpinner && <Spinner color={foreground} />}
      {!showsSpinner && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={isCompact ? 'label' : 'button'}
        color={foreground}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md},
  title: {flexShrink: 1},
});

export default Button;
