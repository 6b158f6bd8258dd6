import {useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';

import {DARK_COLORS, LIGHT_COLORS} from '../../assets/palette';
import {ThemeContext} from './ThemeContext';

const ThemeProvider = ({children}) => {
  const {colorScheme, textScale} = useSelector(state => state.settings);
  const systemScheme = useColorScheme();
  const isDark = (colorScheme === 'system' ? systemScheme : colorScheme) === 'dark';
  const theme = useMemo(
    () => ({isDark, textScale, colors: isDark ? DARK_COLORS : LIGHT_COLORS}),
    [isDark, textScale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export default ThemeProvider;
