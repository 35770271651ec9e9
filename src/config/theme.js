// Every text colour here has a contrast of 4.5 or more on the surface, the page and its own tint.
export const colours = {
  page: '#F4F5F7',
  surface: '#FFFFFF',
  ink: '#172B4D',
  muted: '#505F79',
  border: '#DFE1E6',
  hairline: '#EBECF0',
  outline: '#8590A2',
  scrim: 'rgba(23, 43, 77, 0.45)',
  action: '#0070C0',
  actionDeep: '#005EA8',
  actionTint: '#E6F4FF',
  live: '#2E7D32',
  liveTint: '#E8F5E9',
  warning: '#9A5200',
  warningTint: '#FFF4E5',
  severe: '#BF2600',
  severeTint: '#FFEBE6',
  star: '#FFB020',
  selectedStop: '#6F42C1',
};

export const tones = {
  neutral: { colour: colours.muted, tint: colours.hairline },
  info: { colour: colours.action, tint: colours.actionTint },
  live: { colour: colours.live, tint: colours.liveTint },
  warning: { colour: colours.warning, tint: colours.warningTint },
  severe: { colour: colours.severe, tint: colours.severeTint },
};

export const fonts = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40 },
  pageTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 27 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 22 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 20 },
  prose: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const radius = { xs: 4, badge: 6, sm: 8, card: 12, floating: 16, sheet: 20, pill: 999 };

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(23, 43, 77, 0.10)' },
  floating: { boxShadow: '0 4px 12px rgba(23, 43, 77, 0.16)' },
  sheet: { boxShadow: '0 -2px 16px rgba(23, 43, 77, 0.12)' },
};

export const TOUCH_SIZE = 44;

// How far text grows with the phone's setting. Headers and bars do not scroll, so theirs grows less.
export const textScale = { content: 2, bar: 1.4 };
