import {View} from 'react-native';
import Animated from 'react-native-reanimated';

import {RADII} from '../../assets/dimensions';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {createStylesHook} from '../theme/createStylesHook';
import ListRow from './ListRow';

const THUMB_TRANSITION = {transitionProperty: 'transform', transitionDuration: 150};

/** The whole row is the switch, so it is one large target and one screen reader stop. */
const SwitchRow = ({value, onValueChange, ...rowProps}) => {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const thumbOffset = {transform: [{translateX: value ? 18 : 0}]};

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View
            style={[styles.thumb, thumbOffset, !isMotionReduced && THUMB_TRANSITION]}
          />
        </View>
      }
      {...rowProps}
    />
  );
};

const useStyles = createStylesHook(({colors}) => ({
  track: {width: 46, padding: 3, borderRadius: RADII.round, backgroundColor: colors.outline},
  activeTrack: {backgroundColor: colors.primary},
  thumb: {width: 22, height: 22, borderRadius: RADII.round, backgroundColor: colors.white},
}));

export default SwitchRow;
