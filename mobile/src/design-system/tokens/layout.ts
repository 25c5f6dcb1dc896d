/** The 4 pt grid. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 12, notice: 16, card: 24, sheet: 28, pill: 28 } as const;

export const MIN_TOUCH_SIZE = 48;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

export const OVERLAY_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.24)';
