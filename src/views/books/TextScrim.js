import {StyleSheet, View} from 'react-native';

import {BRAND_COLORS} from '../../assets/palette';
import VerticalGradient from '../components/VerticalGradient';

// `[offset, opacity]` from the edge inward. The text ends at offset 0.54, up to which white text has
// a contrast of 4.5:1 even on a white photo. The rest is eased, so that no band shows.
const STOPS = [
  [0, 0.7],
  [0.5, 0.58],
  [0.6, 0.5],
  [0.7, 0.34],
  [0.8, 0.17],
  [0.9, 0.05],
  [1, 0],
];

// Keeps the photo from showing as a hairline on fractional pixels.
const EDGE_OVERLAP = 1;

/** Darkens the photo behind white text at its 'top' or 'bottom' `edge`. `style` pads the text. */
const TextScrim = ({edge = 'bottom', isEnabled = true, style, children}) => (
  <View>
    {isEnabled && (
      <View aria-hidden style={[styles.gradient, {[edge]: -EDGE_OVERLAP}]}>
        <VerticalGradient color={BRAND_COLORS.black} stops={STOPS} isUpward={edge === 'bottom'} />
      </View>
    )}
    <View style={style}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  gradient: {position: 'absolute', right: 0, left: 0, height: '185%', pointerEvents: 'none'},
});

export default TextScrim;
