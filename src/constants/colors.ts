const light = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  muted: '#F5F5F5',
  border: '#E8E8E8',
  /** The border of a field, chip or outlined button. */
  outline: '#CFCFCF',
  /** Decorative icons and inactive tracks. Its contrast is too low for text. */
  hint: '#919191',
  foreground: '#121212',
  label: '#414141',
  secondary: '#666666',
  primary: '#1E42A6',
  onPrimary: '#FFFFFF',
  primaryTint: '#F1F5FF',
  success: '#17702F',
  successTint: '#E8F5EC',
  warning: '#8F4E14',
  warningTint: '#FFF6E0',
  danger: '#A61E20',
  dangerTint: '#FBEDED',
  scrim: '#00000066',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#0F1218',
  card: '#171B24',
  muted: '#1F2430',
  border: '#2C3342',
  outline: '#434C60',
  hint: '#727B8E',
  foreground: '#F2F4F8',
  label: '#CDD2DC',
  secondary: '#A0A8B8',
  primary: '#A3BBFE',
  onPrimary: '#062069',
  primaryTint: '#1A2547',
  success: '#7CD296',
  successTint: '#14291C',
  warning: '#F2BC72',
  warningTint: '#30230F',
  danger: '#FF9C9E',
  dangerTint: '#371A1C',
  scrim: '#000000A6',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };

/** The text color and the background of each status tone. */
export const TONES = {
  neutral: { color: 'label', tint: 'muted' },
  info: { color: 'primary', tint: 'primaryTint' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
} satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;

/** `primaryTint` becomes `primary-tint`. */
export function toCssName(colorName: string): string {
  return colorName.replace(/[A-Z]/g, '-$&').toLowerCase();
}
