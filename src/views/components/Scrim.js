import {StyleSheet, View} from 'react-native';

import {BRAND_COLORS} from '../../assets/palette';
import VerticalGradient from './VerticalGradient';

/** A gradient over its parent that keeps white text legible on a photo. */
const Scrim = ({topOpacity = 0, bottomOpacity = 0.75, color = BRAND_COLORS.black}) => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim]}>
    <VerticalGradient
      color={color}
      stops={[
        [0, topOpacity],
        [0.35, topOpacity / 3],
        [1, bottomOpacity],
      ]}
    />
  </View>
);

const styles = StyleSheet.create({
  scrim: {pointerEvents: 'none'},
});

export default Scrim;
