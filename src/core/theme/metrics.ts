// All values are in dp.
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { chip: 8, control: 12, card: 14 };

/** Minimum heights, so that large text still fits. */
export const TOUCH_TARGET = { standard: 48, large: 56 };

export const ICON_STROKE_WIDTH = 1.6;
export const MOTION_DURATION_MS = 200;
