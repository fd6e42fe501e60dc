export const colours = {
  gameGround: '#AFC1D0',
  menuGround: '#F0F0F0',
  header: '#6C8EBB',
  strip: '#4A6491',
  navy: '#2D4769',
  teal: '#367088',
  button: '#1C3F60',
  rust: '#BD462A',
  paper: '#FFFDEF',
  answer: '#D1E3F1',
  right: '#AFFFCA',
  rightInk: '#14602F',
  wrong: '#FFBCBC',
  wrongInk: '#8F2410',
  text: '#152039',
  night: '#333652',
  disabled: '#D9D9D9',
  disabledInk: '#555555',
  white: '#FFFFFF',
  scrim: 'rgba(21, 32, 57, 0.6)',
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const radius = 10;
export const touchTarget = 44;
export const maxContentWidth = 560;
export const maxTextScale = 2;

export const fonts = { medium: 'Montserrat-Medium', bold: 'Montserrat-Bold', icons: 'Ionicons' };

export const fontSizes = {
  caption: 12,
  small: 14,
  body: 16,
  title: 20,
  sentence: 22,
  prompt: 34,
  score: 52,
};

/** The corners and soft shadow of every card and button. */
export const raised = { borderRadius: radius, boxShadow: '0 2px 4px rgba(21, 32, 57, 0.2)' };

export const row = { flexDirection: 'row', alignItems: 'center', gap: space.s };
export const wrappingRow = { ...row, flexWrap: 'wrap' };
