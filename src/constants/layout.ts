export const GUTTER = 16;
export const TOUCH_TARGET = 48;
export const CONTENT_MAX_WIDTH = 640;
export const HEADER_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 62;
export const RADII = { control: 8, card: 12, sheet: 16 };

/** Only for things that float over a map. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.2)' };
