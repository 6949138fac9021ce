// Paper's Babel plugin cannot rewrite an import of MD3DarkTheme or MD3LightTheme, and would bundle the whole library.
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { PALETTES } from './palettes.js';

export const FONT = { regular: 'Nunito_400Regular', bold: 'Nunito_700Bold' };

export const TYPE = {
  title: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONT.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
};

/** Limits for text in the parts of a screen that do not scroll, so that they leave room for the content. */
export const MAX_FONT_SCALE = { tabBar: 1.1, header: 1.25, control: 1.5, input: 1.75 };

export const RADIUS = { card: 20, control: 12, round: 999 };

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 48;

/** The margin at both sides of a screen, and the gap between its cards. */
export const GUTTER = 16;
export const GAP = 12;

const fonts = configureFonts({ config: { fontFamily: FONT.regular, fontWeight: 'normal', letterSpacing: 0 } });

/** Returns a Paper theme with the tokens of `palette`, also under the names that Paper's components read. */
const createTheme = (palette, { dark }) => ({
  ...DefaultTheme,
  dark,
  fonts,
  colors: {
    ...DefaultTheme.colors,
    ...palette,
    background: palette.gradient[1],
    surface: palette.card,
    surfaceVariant: palette.line,
    onSurface: palette.text,
    onSurfaceVariant: palette.muted,
    error: palette.rose,
  },
});

export const THEME = {
  light: createTheme(PALETTES.light, { dark: false }),
  dark: createTheme(PALETTES.dark, { dark: true }),
};
