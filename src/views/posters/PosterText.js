import {StyleSheet, Text} from 'react-native';

import {FONTS} from '../../assets/typography';

/** Text that ignores the theme and both text size settings. `color` is a value. */
const PosterText = ({variant = 'body', color, align = 'left', style, ...textProps}) => (
  <Text
    allowFontScaling={false}
    style={[styles[variant], {color, textAlign: align}, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  display: {fontFamily: FONTS.serif, fontSize: 82, lineHeight: 100},
  title: {fontFamily: FONTS.serif, fontSize: 50, lineHeight: 62},
  figure: {fontFamily: FONTS.serif, fontSize: 36, lineHeight: 44},
  quote: {fontFamily: FONTS.serif, fontSize: 22, lineHeight: 29},
  lead: {fontFamily: FONTS.regular, fontSize: 18, lineHeight: 25},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21},
  small: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
});

export default PosterText;
