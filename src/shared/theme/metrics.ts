export const SCREEN_PADDING = 20;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lists and forms readable on a tablet. */
export const MAX_CONTENT_WIDTH = 600;

export const RADII = { block: 5, field: 10, button: 12, card: 14, sheet: 20, pill: 999 } as const;
export const HEIGHTS = { button: 50, field: 48, listRow: 52, chip: 36 } as const;

export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.18)';
/** Reanimated skips these animations when the device has Reduce Motion on. */
export const MOTION_DURATION_MS = 200;
