const FIXED_COLORS = {
  scrim: 'rgba(19, 17, 16, 0.55)',
  imageOverlay: '#FFFFFF',
  onImageOverlay: '#1A1614',
  callControl: '#3A3532',
  callLeave: '#D92046',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#F6F3F0',
  textPrimary: '#1A1614',
  textSecondary: '#675F59',
  textDisabled: '#756D67',
  primary: '#D4340F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFEFE9',
  onPrimaryContainer: '#A82808',
  inverseSurface: '#1A1614',
  onInverseSurface: '#FFFFFF',
  success: '#17693F',
  successContainer: '#E5F4EA',
  warning: '#7D4E00',
  warningContainer: '#FFF3D9',
  error: '#B3123A',
  errorContainer: '#FDECF0',
  border: '#E8E3DE',
  borderStrong: '#8F8780',
  skeleton: '#EFEBE7',
  chartInactive: '#D8D1CA',
  cardShadow: 'rgba(26, 22, 20, 0.06)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#131110',
  surface: '#1D1A18',
  surfaceVariant: '#272321',
  textPrimary: '#F7F3EF',
  textSecondary: '#B5ACA5',
  textDisabled: '#958C85',
  primary: '#FF7048',
  onPrimary: '#1F0A03',
  primaryContainer: '#3A1B11',
  onPrimaryContainer: '#FFB49C',
  inverseSurface: '#F7F3EF',
  onInverseSurface: '#1A1614',
  success: '#77D6A0',
  successContainer: '#15301F',
  warning: '#F4C56B',
  warningContainer: '#32270F',
  error: '#FF93A8',
  errorContainer: '#3B1720',
  border: '#35302D',
  borderStrong: '#7C746D',
  skeleton: '#272321',
  chartInactive: '#57504A',
  cardShadow: 'transparent',
};

export type Tone = 'neutral' | 'muted' | 'accent' | 'success' | 'warning' | 'error' | 'inverse' | 'overlay';

/** The text and fill colours of tags and notices. */
export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textPrimary', background: 'surfaceVariant' },
  muted: { foreground: 'textSecondary', background: 'surfaceVariant' },
  accent: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  inverse: { foreground: 'onInverseSurface', background: 'inverseSurface' },
  overlay: { foreground: 'onImageOverlay', background: 'imageOverlay' },
};
