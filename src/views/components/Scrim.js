import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {BRAND_COLORS} from '../../assets/palette';

/** A gradient over its parent that keeps white text legible on a photo. */
const Scrim = ({topOpacity = 0, bottomOpacity = 0.75, color = BRAND_COLORS.black}) => {
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={topOpacity} />
            <Stop offset="0.35" stopColor={color} stopOpacity={topOpacity / 3} />
            <Stop offset="1" stopColor={color} stopOpacity={bottomOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: {pointerEvents: 'none'},
});

export default Scrim;
