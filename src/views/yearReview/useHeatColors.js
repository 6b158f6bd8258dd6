import {useTheme} from '../theme/useTheme';

const LIGHT_HEAT_COLORS = ['#F1EAE4', '#F3C3B7', '#EC917A', '#D9573A', '#98311A'];
const DARK_HEAT_COLORS = ['#332826', '#6B3527', '#A5482F', '#E05E3F', '#FFB099'];

/** Returns the color of each heat level; see getHeatLevel. */
export const useHeatColors = () => (useTheme().isDark ? DARK_HEAT_COLORS : LIGHT_HEAT_COLORS);
