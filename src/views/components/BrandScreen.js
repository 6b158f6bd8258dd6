import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../assets/dimensions';
import {createStylesHook} from '../theme/createStylesHook';

/** The full-color frame of the welcome, loading, recovery and lock screens. */
const BrandScreen = ({contentStyle, children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.md};

  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, padding, contentStyle]}
    >
      {children}
    </ScrollView>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.header},
  content: {flexGrow: 1, paddingHorizontal: 28},
}));

export default BrandScreen;
