import {Text as NativeText} from 'react-native';

import {useIsConcealed} from '../hooks/useIsConcealed';
import {useTextStyle} from '../hooks/useTextStyle';
import {useTheme} from '../theme/useTheme';
import {maskText} from './maskText';

/**
 * `variant` is a key of TEXT_VARIANTS and `color` a palette key. It accepts `aria-live`, which
 * React Native maps on a View but not on a Text.
 */
const Text = ({
  variant = 'body',
  color = 'text',
  align,
  maxScale,
  style,
  'aria-live': liveRegion,
  children,
  ...textProps
}) => {
  const {colors} = useTheme();
  const isConcealed = useIsConcealed();
  const {font, maxFontSizeMultiplier} = useTextStyle(variant, maxScale);

  return (
    <NativeText
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[font, {color: colors[color], textAlign: align}, style]}
      {...textProps}
    >
      {isConcealed ? maskText(children) : children}
    </NativeText>
  );
};

export default Text;
