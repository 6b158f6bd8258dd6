import {View} from 'react-native';

import {RADII, SPACING} from '../../assets/dimensions';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {useKeyboardHeight} from '../hooks/useKeyboardHeight';
import {createStylesHook} from '../theme/createStylesHook';
import Icon from './Icon';
import Logo from './Logo';
import Text from './Text';

/** Fills the free space with an `icon` (or the logo), a title, a message and buttons as children. */
const EmptyState = ({icon, title, message, children}) => {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const size = isShortWindow || isKeyboardVisible ? 72 : 192;

  return (
    <View style={styles.container}>
      <View style={[styles.illustration, {width: size, height: size, marginBottom: size / 12}]}>
        {icon ? (
          <Icon name={icon} size={size * 0.46} color="accent" />
        ) : (
          <Logo size={size * 0.52} />
        )}
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.primaryContainer,
  },
  actions: {gap: SPACING.sm, minWidth: 218, maxWidth: '100%', marginTop: SPACING.lg},
}));

export default EmptyState;
