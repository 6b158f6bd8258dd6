import {View} from 'react-native';

import {BRAND_COLORS} from '../../assets/palette';
import Logo from '../components/Logo';
import {createStylesHook} from '../theme/createStylesHook';

/** Lies over the screens instead of hiding them, so a permission prompt leaves the layout intact. */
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
