export const SPACE = { xs: 4, sm: 8, row: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { tag: 4, control: 8, field: 10, card: 12, toast: 14, sheet: 16 } as const;
export const ICON_SIZE = {
  badge: 12,
  inline: 16,
  row: 20,
  header: 22,
  disc: 32,
  empty: 48,
} as const;
export const OPACITY = { pressed: 0.6, disabled: 0.5 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;
/** Caps the system text size in bars that cannot scroll. */
export const BAR_FONT_SCALE_LIMIT = 1.4;
