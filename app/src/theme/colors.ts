export const colors = {
  brand: '#2563EB',
  brandDark: '#1D4ED8',
  brandWash: '#EFF6FF',
  brandTint: '#DBEAFE',
  onBrand: '#FFFFFF',
  onBrandSoft: '#EFF6FF',
  /** Buttons that sit on the blue header. */
  onBrandWell: 'rgba(0, 0, 0, 0.28)',
  text: '#1F2937',
  textSecond: '#4B5563',
  textThird: '#6B7280',
  card: '#FFFFFF',
  page: '#F9FAFB',
  inset: '#F3F4F6',
  hairline: '#E5E7EB',
  /** The empty part of a bar, on any ground. */
  track: 'rgba(17, 24, 39, 0.1)',
  outline: '#D1D5DB',
  attention: '#F59E0B',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',
} as const;

/** `text` reads on `wash`, `tint` and white, and white reads on `solid`, all at 4.5 or more. */
export const tones = {
  brand: { text: '#1D4ED8', wash: '#EFF6FF', tint: '#DBEAFE', solid: '#2563EB' },
  good: { text: '#166534', wash: '#ECFDF5', tint: '#D1FAE5', solid: '#047857' },
  caution: { text: '#92400E', wash: '#FFFBEB', tint: '#FEF3C7', solid: '#B45309' },
  bad: { text: '#991B1B', wash: '#FEF2F2', tint: '#FEE2E2', solid: '#DC2626' },
  info: { text: '#075985', wash: '#F0F9FF', tint: '#E0F2FE', solid: '#0369A1' },
  neutral: { text: '#4B5563', wash: '#F3F4F6', tint: '#E5E7EB', solid: '#4B5563' },
  indigo: { text: '#4338CA', wash: '#EEF2FF', tint: '#E0E7FF', solid: '#4F46E5' },
  pink: { text: '#9D174D', wash: '#FDF2F8', tint: '#FCE7F3', solid: '#DB2777' },
  violet: { text: '#5B21B6', wash: '#F5F3FF', tint: '#EDE9FE', solid: '#7C3AED' },
} as const;

export type Tone = keyof typeof tones;

const toneInks = Object.fromEntries(Object.entries(tones).map(([tone, { text }]) => [tone, text]));

/** The colours of texts and icons. */
export const inks = {
  ...(toneInks as Record<Tone, string>),
  main: colors.text,
  second: colors.textSecond,
  third: colors.textThird,
  white: colors.onBrand,
  soft: colors.onBrandSoft,
};

export type Ink = keyof typeof inks;
