/** Colors that are the same in both themes. */
export const PALETTE = {
  navy: '#14243B',
  white: '#FFFFFF',
  accent: '#77F3BB',
  mist: '#D5F7E7',
  moon: '#FBF8E6',
  chartFill: '#10B981',
  slate: '#6B7B8F',
  flame: '#E08A1E',
  heart: '#D9466B',
  scrim: 'rgba(6, 12, 24, 0.6)',
};

export const LIGHT_COLORS = {
  background: '#F3F9F6',
  card: '#FFFFFF',
  text: '#14243B',
  textMuted: '#566577',
  primary: '#047857',
  selectedBackground: '#D5F7E7',
  border: '#E1EAE6',
  button: '#14243B',
  buttonLabel: '#FFFFFF',
  danger: '#B42318',
};

export const DARK_COLORS = {
  background: '#0D1829',
  card: '#182A44',
  text: '#F0FDF7',
  textMuted: '#A3B4C6',
  primary: '#77F3BB',
  selectedBackground: '#1C4A4B',
  border: '#263B57',
  button: '#77F3BB',
  buttonLabel: '#14243B',
  danger: '#FFA8A0',
};

export const MOOD_COLORS = { 1: '#8B8FE0', 2: '#7DB4EA', 3: '#B8D4CF', 4: '#77F3BB', 5: '#FFD66B' };

/** Zenith, middle and horizon colors of the artwork for each focus. */
export const SKY_COLORS = {
  stress: ['#14243B', '#1F6F72', '#77F3BB'],
  sleep: ['#0D1230', '#34377F', '#A9A4F5'],
  confidence: ['#3A1F3D', '#C2563F', '#FFD08A'],
  gratitude: ['#3B2147', '#B0527A', '#FFC9B5'],
  motivation: ['#103A4A', '#1E8A7A', '#E9F59A'],
};

export const SPACING = { screen: 20, gap: 12, card: 16 };
export const CARD_RADIUS = 15;
export const CARD_SHADOW = '0 2px 8px rgba(20, 36, 59, 0.07)';
export const BUTTON_HEIGHT = 54;
export const MIN_TARGET_SIZE = 44;
/** Bottom padding that lets a tab's content scroll clear of the floating coach button. */
export const COACH_BUTTON_CLEARANCE = 88;

export const TYPOGRAPHY = {
  display: { fontFamily: 'Montserrat_700Bold', fontSize: 30, lineHeight: 37 },
  title: { fontFamily: 'Montserrat_700Bold', fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: 'Montserrat_600SemiBold', fontSize: 16, lineHeight: 21 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: 'Figtree_400Regular', fontSize: 12, lineHeight: 16 },
  footnoteStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 12, lineHeight: 16 },
};
