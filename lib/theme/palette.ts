const LIGHT_COLORS = {
  page: '#f8f6f2',
  card: '#ffffff',
  inset: '#f5f0e8',
  zebra: '#f9f5ef',
  pressed: '#f0ebe3',
  line: '#e8dfd0',
  control: '#aa8a53',
  ink: '#1a1410',
  muted: '#5c4a3a',
  brand: '#0b565a',
  'brand-tint': '#e4eced',
  'brand-line': '#9dbbbd',
  'on-brand': '#ffffff',
  accent: '#a15804',
  'accent-tint': '#faefe1',
  success: '#2c7830',
  'success-tint': '#eef5ef',
  'success-line': '#b9d4ba',
  danger: '#c62828',
  'danger-tint': '#fbf0f0',
  'danger-line': '#eebebe',
  sun: '#e7a314',
  night: '#dde6e7',
  'on-hero': '#ffffff',
  'on-hero-muted': '#e6e4df',
  'on-hero-accent': '#ffd97a',
  'hero-fill': '#ffffff1a',
  'hero-line': '#ffffff33',
  scrim: '#00000073',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  page: '#082628',
  card: '#0b3d40',
  inset: '#093032',
  zebra: '#0a3538',
  pressed: '#0f4a4d',
  line: '#1a5558',
  control: '#2f979b',
  ink: '#ffffff',
  muted: '#c6c3be',
  brand: '#e7b121',
  'brand-tint': '#21483c',
  'brand-line': '#6b7132',
  'on-brand': '#082628',
  accent: '#f0a660',
  'accent-tint': '#25453c',
  success: '#6fd173',
  'success-tint': '#0f473f',
  'success-line': '#266f4b',
  danger: '#f09a9a',
  'danger-tint': '#4a1d1f',
  'danger-line': '#8a3a3c',
  sun: '#f2c14e',
  night: '#061f21',
  scrim: '#000000a6',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof PALETTES;

/** The same in both color schemes, under the `on-hero` text colors. */
export const HERO_GRADIENTS = {
  brand: ['#0f6468', '#06292c'],
  success: ['#1d6b45', '#07302c'],
  accent: ['#7d4a08', '#33220a'],
  danger: ['#a32222', '#4a1012'],
} as const;

export const LOGO_COLORS = { background: '#073f43', highlight: '#0f6468', gold: '#f2c14e', paper: '#f8f6f2' };

export const SHADOWS = { hero: '0 4px 10px #00000033', floating: '0 6px 16px #1a14102e' };
