import {useWindowDimensions} from 'react-native';

import {useTheme} from '../theme/useTheme';

const MIN_WIDTH_AT_TEXT_SCALE = 230;

/** Whether text is so large for the window that a row must drop its decoration to fit a word. */
export const useIsTextCramped = () => {
  const {width, fontScale} = useWindowDimensions();
  const {textScale} = useTheme();
  return width / (fontScale * textScale) < MIN_WIDTH_AT_TEXT_SCALE;
};
