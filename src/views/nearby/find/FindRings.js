import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {RADII} from '../../../assets/dimensions';
import {CLOSENESS_LEVELS} from '../../../domain/closeness';
import ConnectionAvatar from '../../components/ConnectionAvatar';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useTheme} from '../../theme/useTheme';

// One ring for each of CLOSENESS_LEVELS, from the outside in.
const RING_SCALES = [1, 0.725, 0.45];
const AVATAR_SCALE = 0.275;

const PULSE = {
  animationName: {
    from: {opacity: 0.5, transform: [{scale: AVATAR_SCALE}]},
    to: {opacity: 0, transform: [{scale: 1}]},
  },
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
};
const PULSE_DURATIONS_MS = {far: 2400, near: 1600, veryNear: 900};
const DEFAULT_PULSE_DURATION_MS = 2800;

/** Rings around the person, with the ring of `closeness` highlighted. They are decorative. */
const FindRings = ({connectionId, closeness, isRunning, size}) => {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const isIdle = !isRunning || closeness === 'lost';

  const getRingStyle = (level, index) => {
    const diameter = size * RING_SCALES[index];
    const frame = {width: diameter, height: diameter};
    if (level === closeness) {
      return [frame, {backgroundColor: colors.accentLight, opacity: 0.7}];
    }
    return [
      frame,
      styles.inactiveRing,
      {
        borderColor: colors.background,
        backgroundColor: isIdle ? colors.neutralContainer : colors.primaryContainer,
      },
    ];
  };

  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      {CLOSENESS_LEVELS.map((level, index) => (
        <View key={level} style={[styles.ring, getRingStyle(level, index)]} />
      ))}
      {!isIdle && !isMotionReduced && (
        <Animated.View
          style={[
            styles.ring,
            {width: size, height: size, backgroundColor: colors.accent},
            PULSE,
            {animationDuration: PULSE_DURATIONS_MS[closeness] ?? DEFAULT_PULSE_DURATION_MS},
          ]}
        />
      )}
      <ConnectionAvatar connectionId={connectionId} size={size * AVATAR_SCALE} ring="surface" />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', borderRadius: RADII.round},
  inactiveRing: {borderWidth: 2},
});

export default FindRings;
