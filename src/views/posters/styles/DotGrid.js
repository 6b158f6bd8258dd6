import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {POSTER_HEIGHT, POSTER_WIDTH} from '../posterLayout';

const SPACING = 22.5;

const ROWS_PATH = Array.from(
  {length: POSTER_HEIGHT / SPACING},
  (_, index) => `M${SPACING / 2} ${(index + 0.5) * SPACING}H${POSTER_WIDTH}`,
).join('');

/** Dotted notebook paper. */
const DotGrid = ({color}) => (
  <View style={StyleSheet.absoluteFill}>
    <Svg width={POSTER_WIDTH} height={POSTER_HEIGHT}>
      <Path
        d={ROWS_PATH}
        stroke={color}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeDasharray={[0.1, SPACING - 0.1]}
      />
    </Svg>
  </View>
);

export default DotGrid;
