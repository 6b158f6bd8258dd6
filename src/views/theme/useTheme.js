import {useContext} from 'react';

import {ThemeContext} from './ThemeContext';

/** Returns `{colors, isDark, textScale}`. */
export const useTheme = () => useContext(ThemeContext);
