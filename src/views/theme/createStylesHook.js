import {weakMapMemoize} from '@reduxjs/toolkit';
import {StyleSheet} from 'react-native';

import {useTheme} from './useTheme';

/** Returns a hook that evaluates `createStyles(theme)` once per theme, for all instances. */
export const createStylesHook = createStyles => {
  const getStyles = weakMapMemoize(theme => StyleSheet.create(createStyles(theme)));
  const useStyles = () => getStyles(useTheme());
  return useStyles;
};
