import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {BRAND_COLORS} from '../../../assets/palette';

const CORNERS_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12 M78 2h12a8 8 0 0 1 8 8v12 M98 78v12a8 8 0 0 1-8 8H78 M22 98H10a8 8 0 0 1-8-8V78';

const CornerBrackets = () => (
  <View
    accessible
    role="img"
    aria-label="Camera. Point it at the other person’s code."
    style={styles.overlay}
  >
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Path
        d={CORNERS_PATH}
        fill="none"
        stroke={BRAND_COLORS.white}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '13%',
    right: '13%',
    bottom: '13%',
    left: '13%',
    pointerEvents: 'none',
  },
});

export default CornerBrackets;
