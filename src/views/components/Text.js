import {Text as NativeText} from 'react-native';

import {useTextStyle} from '../hooks/useTextStyle';
import {useTheme} from '../theme/useTheme';

/** `variant` is a key of TEXT_VARIANTS and `color` a palette key. */
const Text = ({variant = 'body', color = 'text', align, maxScale, style, ...textProps}) => {
  const {colors} = useTheme();
  const {font, maxFontSizeMultiplier} = useTextStyle(variant, maxScale);

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[font, {color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
};

export default Text;
