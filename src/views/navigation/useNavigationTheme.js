import {DefaultTheme} from '@react-navigation/native';
import {useMemo} from 'react';

import {useTheme} from '../theme/useTheme';

export const useNavigationTheme = () => {
  const {colors, isDark} = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );
};
