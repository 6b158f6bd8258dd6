import {View} from 'react-native';

import {BRAND_COLORS} from '../../assets/palette';
import Logo from '../components/Logo';
import {createStylesHook} from '../theme/createStylesHook';

/** Hides the screens while the app is not active, which is when the app switcher captures them. */
const AppSwitcherCover = () => {
  const styles = useStyles();

  return (
    <View accessible role="img" aria-label="Nearkeep" accessibilityViewIsModal style={styles.cover}>
      <Logo centerColor={BRAND_COLORS.accentLight} />
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));

export default AppSwitcherCover;
