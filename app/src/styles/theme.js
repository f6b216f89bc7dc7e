import { fonts } from './fonts';

export const colors = {
  olive: '#6A6C51',
  oliveDark: '#4B4C3B',
  oliveFaint: '#F1F2EA',
  oliveSoft: '#D5D7C3',
  supporting: '#516C61',
  text: '#1B1C15',
  onOlive: '#FFFFFF',
  page: '#F6F6F6',
  panel: '#F9FAFB',
  card: '#FFFFFF',
  // Controls need 3:1 against white; cards and dividers do not.
  controlOutline: '#8A8B7E',
  outline: '#B7B7B7',
  divider: '#E0E0E0',
  error: '#B00020',
  errorTint: '#FCEBEC',
  warning: '#8A4B00',
  warningTint: '#FEF0DA',
  info: '#1B5E7C',
  infoTint: '#E7F3F8',
  good: '#41601F',
  goodTint: '#F0F9E5',
  errorFill: '#F2B8BE',
  previewFill: '#A9D6EA',
  lifespanShade: 'rgba(60, 60, 60, 0.18)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
};

/** A colour with the ground on which it keeps AA contrast. */
export const tones = {
  neutral: { color: colors.oliveDark, tint: colors.oliveFaint },
  good: { color: colors.good, tint: colors.goodTint },
  info: { color: colors.info, tint: colors.infoTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  error: { color: colors.error, tint: colors.errorTint },
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { control: 8, card: 12, sheet: 24, round: 999 };

export const sizes = {
  target: 44,
  tabBar: 60,
  sidebar: 250,
  sidebarCollapsed: 72,
  dialog: 400,
  form: 550,
  content: 800,
  wideScreen: 900,
};

export const shadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)' };

const style = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });
const display = (fontSize, lineHeight) => ({
  ...style(fonts.display, fontSize, lineHeight),
  fontVariant: ['lining-nums'],
});

export const type = {
  caption: style(fonts.regular, 12, 16),
  captionStrong: style(fonts.strong, 12, 16),
  small: style(fonts.regular, 14, 20),
  smallStrong: style(fonts.strong, 14, 20),
  body: style(fonts.regular, 16, 22),
  bodyStrong: style(fonts.strong, 16, 22),
  section: style(fonts.strong, 18, 24),
  title: style(fonts.strong, 20, 26),
  page: style(fonts.strong, 26, 32),
  name: display(20, 26),
  headline: display(26, 34),
  figure: display(36, 44),
};
