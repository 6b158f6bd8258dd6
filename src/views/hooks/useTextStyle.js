import {weakMapMemoize} from '@reduxjs/toolkit';

import {TEXT_VARIANTS} from '../../assets/typography';
import {useTheme} from '../theme/useTheme';

const DEFAULT_MAX_SCALE = 2;

const getTextStyle = weakMapMemoize((variant, textScale, maxScaleOverride) => {
  const {maxScale: variantMaxScale = DEFAULT_MAX_SCALE, ...font} = TEXT_VARIANTS[variant];
  const maxScale = maxScaleOverride ?? variantMaxScale;
  const scale = Math.min(textScale, maxScale);
  return {
    font: {...font, fontSize: font.fontSize * scale, lineHeight: font.lineHeight * scale},
    maxFontSizeMultiplier: maxScale / scale,
  };
});

/** Returns `{font, maxFontSizeMultiplier}` for a text variant at the in-app text size. */
export const useTextStyle = (variant, maxScale) =>
  getTextStyle(variant, useTheme().textScale, maxScale);
