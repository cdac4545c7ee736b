export const colors = {
  action: '#2E7D32',
  headline: '#00592D',
  leaf: '#4CAF50',
  tint: '#E8F5E8',
  tintPale: '#F0F8F0',
  tintBorder: '#E0F2E0',
  page: '#FFFFFF',
  fill: '#F5F5F5',
  border: '#E0E0E0',
  hairline: '#F0F0F0',
  text: '#333333',
  secondary: '#666666',
  inverse: '#FFFFFF',
  danger: '#B91C1C',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

export const tones = {
  good: { fill: '#D1FAE5', text: '#047857' },
  moving: { fill: '#DBEAFE', text: '#1D4ED8' },
  waiting: { fill: '#FEF3C7', text: '#92400E' },
  bad: { fill: '#FEE2E2', text: colors.danger },
  neutral: { fill: colors.fill, text: colors.secondary },
} as const;
export type Tone = keyof typeof tones;

export const mapColors = {
  pickup: '#E64A19',
  drop: colors.action,
  partner: '#1976D2',
  ground: '#EDF1EA',
  grid: '#E1E7DD',
  ridden: '#90A4AE',
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24 } as const;

export const radius = { card: 12, chip: 20, sheet: 24, round: 999 } as const;

export const sizes = { touch: 48, button: 56, tabBar: 70, page: 520 } as const;

export const shadow = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' } as const;

export const fonts = {
  regular: 'NotoSansBengali-Regular',
  semibold: 'NotoSansBengali-SemiBold',
  bold: 'NotoSansBengali-Bold',
} as const;
export type Weight = keyof typeof fonts;

/** `maxScale` caps the phone's large-text setting: big figures need little help, small print the most. */
export const typeScale = {
  caption: { size: 12, line: 18, weight: 'regular', maxScale: 1.6 },
  chip: { size: 13, line: 20, weight: 'semibold', maxScale: 1.6 },
  small: { size: 14, line: 21, weight: 'regular', maxScale: 1.6 },
  body: { size: 16, line: 24, weight: 'regular', maxScale: 1.6 },
  label: { size: 16, line: 24, weight: 'semibold', maxScale: 1.6 },
  button: { size: 18, line: 26, weight: 'semibold', maxScale: 1.3 },
  title: { size: 20, line: 29, weight: 'bold', maxScale: 1.3 },
  heading: { size: 24, line: 34, weight: 'bold', maxScale: 1.2 },
  display: { size: 28, line: 40, weight: 'bold', maxScale: 1.15 },
  money: { size: 32, line: 44, weight: 'bold', maxScale: 1.15 },
  hero: { size: 44, line: 54, weight: 'bold', maxScale: 1 },
} as const;
export type TextVariant = keyof typeof typeScale;
