import {StyleSheet, View} from 'react-native';

import VerticalGradient from '../../components/VerticalGradient';
import {POSTER_MARGIN} from '../posterLayout';

const FADE_HEIGHT = 110;

// `[offset, share of the opacity]` from the poster's edge inward, eased so that no band shows.
const STOPS = [
  [0, 1],
  [0.4, 0.85],
  [0.6, 0.65],
  [0.78, 0.28],
  [0.9, 0.08],
  [1, 0],
];

/** Darkens a photo from the 'top' or 'bottom' `edge` to just past its parent, however tall. */
const Shade = ({edge, color, opacity}) => (
  <View style={[styles.shade, {[edge]: -POSTER_MARGIN}]}>
    <VerticalGradient
      color={color}
      stops={STOPS.map(([offset, share]) => [offset, opacity * share])}
      isUpward={edge === 'bottom'}
    />
  </View>
);

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    right: -POSTER_MARGIN,
    bottom: -FADE_HEIGHT,
    left: -POSTER_MARGIN,
  },
});

export default Shade;
