import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';

import {useReducedMotion} from '../hooks/useReducedMotion';
import {useTheme} from '../theme/useTheme';

const PULSE = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.25}},
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

const PulsingDot = ({color}) => {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[styles.dot, {backgroundColor: colors[color]}, !isMotionReduced && PULSE]}
    />
  );
};

const styles = StyleSheet.create({
  dot: {width: 7, height: 7, borderRadius: 4},
});

export default PulsingDot;
