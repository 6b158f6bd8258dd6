import {View} from 'react-native';

import {RADII} from '../../assets/dimensions';
import {createStylesHook} from '../theme/createStylesHook';

/** `fraction` is from 0 to 1. */
const ProgressBar = ({fraction, label, style}) => {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADII.round,
    backgroundColor: colors.divider,
  },
  fill: {height: '100%', borderRadius: RADII.round, backgroundColor: colors.primary},
}));

export default ProgressBar;
