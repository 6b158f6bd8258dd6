import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {BRAND_COLORS} from '../../assets/palette';

/** `size` is the width. The colors are values, because the logo also appears on posters. */
const Logo = ({
  size = 100,
  rightColor = BRAND_COLORS.secondary,
  centerColor = BRAND_COLORS.accent,
}) => (
  <View aria-hidden>
    <Svg width={size} height={size * 0.88} viewBox="0 0 100 88">
      <Path d="M24 26 50 62" stroke={BRAND_COLORS.white} strokeWidth={44} strokeLinecap="round" />
      <Path d="M76 26 50 62" stroke={rightColor} strokeWidth={44} strokeLinecap="round" />
      <Circle cx={50} cy={62} r={22} fill={centerColor} />
    </Svg>
  </View>
);

export default Logo;
