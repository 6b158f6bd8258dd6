export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const RADII = {sheet: 24, card: 16, button: 14, photo: 10, round: 999};

export const MIN_TOUCH_SIZE = 44;

export const CONTROL_HEIGHT = 50;
