import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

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
const Shade = ({edge, color, opacity}) => {
  const gradientId = useId();
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0];

  return (
    <View style={[styles.shade, {[edge]: -POSTER_MARGIN}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={y1} y2={y2}>
            {STOPS.map(([offset, share]) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity * share} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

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
