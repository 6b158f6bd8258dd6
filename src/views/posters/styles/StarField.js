import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {POSTER_HEIGHT, POSTER_WIDTH} from '../posterLayout';

// These stay in the margins and beside the arches, clear of any text.
// prettier-ignore
const STARS = [
  [16, 58], [62, 18], [148, 14], [236, 20], [352, 13], [448, 21], [522, 44], [526, 128], [13, 176],
  [88, 158], [132, 146], [420, 150], [486, 172], [21, 262], [519, 246], [12, 372], [527, 338],
  [22, 470], [518, 452], [14, 566], [525, 548], [46, 657], [170, 661], [384, 659], [498, 654],
];

// prettier-ignore
const SPARKLES = [[54, 152], [458, 146], [520, 88], [20, 112], [20, 622], [519, 606]];

const StarField = ({color}) => (
  <View style={StyleSheet.absoluteFill}>
    <Svg width={POSTER_WIDTH} height={POSTER_HEIGHT}>
      {STARS.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={0.9 + (index % 3) * 0.4} fill={color} opacity={0.6} />
      ))}
      {SPARKLES.map(([x, y], index) => (
        <Path
          key={index}
          d={`M${x} ${y - 7}q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7`}
          fill={color}
          opacity={0.85}
        />
      ))}
    </Svg>
  </View>
);

export default StarField;
