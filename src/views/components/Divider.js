import {View} from 'react-native';

import {createStylesHook} from '../theme/createStylesHook';

const Divider = () => {
  const styles = useStyles();

  return <View style={styles.divider} />;
};

const useStyles = createStylesHook(({colors}) => ({
  divider: {height: 1, marginHorizontal: 14, backgroundColor: colors.divider},
}));

export default Divider;
