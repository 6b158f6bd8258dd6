import {useWindowDimensions, View} from 'react-native';

import {RADII, SPACING} from '../../assets/dimensions';
import {createStylesHook} from '../theme/createStylesHook';
import Icon from './Icon';
import Logo from './Logo';
import Text from './Text';

const MAX_ILLUSTRATION_SIZE = 200;

/** Fills the free space with an `icon` (or the logo), a title, a message and buttons as children. */
const EmptyState = ({icon, title, message, children}) => {
  const styles = useStyles();
  const size = Math.min(MAX_ILLUSTRATION_SIZE, useWindowDimensions().height * 0.21);

  return (
    <View style={styles.container}>
      <View style={[styles.illustration, {width: size, height: size}]}>
        {icon ? (
          <Icon name={icon} size={size * 0.42} color="accent" />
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
    paddingVertical: SPACING.lg,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: colors.primaryContainer,
  },
  actions: {gap: SPACING.sm, minWidth: 218, maxWidth: '100%', marginTop: SPACING.lg},
}));

export default EmptyState;
