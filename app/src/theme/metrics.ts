export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = {
  badge: 6,
  control: 10,
  card: 12,
  tile: 14,
  feature: 18,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  target: 44,
  field: 48,
  addButton: 60,
  header: 70,
  column: 720,
  dialog: 560,
} as const;

export const shadows = {
  low: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.07)' },
  high: { boxShadow: '0 4px 12px rgba(17, 24, 39, 0.22)' },
  upward: { boxShadow: '0 -2px 10px rgba(17, 24, 39, 0.09)' },
} as const;

export const pulse = { faintest: 0.5, halfMs: 750 } as const;

/** Keeps content in one centred column on a wide window. */
export const centredColumn = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
} as const;
