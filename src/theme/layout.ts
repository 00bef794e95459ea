export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  tag: 7,
  cell: 12,
  input: 14,
  button: 16,
  card: 18,
  sheet: 26,
  pill: 999,
} as const;

/** Values for `boxShadow`. */
export const shadows = {
  card: '0 2px 10px rgba(30, 41, 59, 0.07)',
  floating: '0 2px 8px rgba(30, 41, 59, 0.16)',
} as const;

export const MIN_TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
