import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** Whether illustrations must shrink so that a screen's text and main action fit. */
export const useIsShortWindow = () => useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
