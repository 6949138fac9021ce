import { darkPalette, lightPalette } from './palettes.js';

const CARD_RADIUS = 20;

const createHeading = (size) => ({ fontSize: `${size / 16}rem`, fontWeight: 700, lineHeight: 1.3 });

const typography = {
  fontFamily: 'Nunito, sans-serif',
  fontWeightMedium: 700,
  h1: createHeading(28),
  h2: createHeading(22),
  h3: createHeading(18),
  h4: createHeading(16),
  h6: createHeading(22),
  caption: { fontSize: '0.8125rem', lineHeight: 1.4 },
  button: { fontSize: '0.9375rem', textTransform: 'none' },
};

const createAlertVariant = (palette, severity) => ({
  props: { severity, variant: 'standard' },
  style: { backgroundColor: palette[severity].tint, color: palette.text.primary },
});

const createThemeOptions = (palette) => ({
  palette,
  typography,
  shape: { borderRadius: 12 },
  components: {
    MuiAlert: {
      styleOverrides: {
        root: {
          fontSize: '0.9375rem',
          variants: ['error', 'warning', 'info', 'success'].map((severity) => createAlertVariant(palette, severity)),
        },
      },
    },
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: { root: { lineHeight: 1.3 }, sizeMedium: { minHeight: 44 }, sizeLarge: { minHeight: 48 } },
    },
    MuiCard: { defaultProps: { elevation: 0 }, styleOverrides: { root: { borderRadius: CARD_RADIUS } } },
    // Keeps a focused field clear of the sticky action bar.
    MuiCssBaseline: { styleOverrides: { 'input, textarea': { scrollMarginBlock: '24px 120px' } } },
    MuiDialog: { styleOverrides: { paper: { borderRadius: CARD_RADIUS } } },
    MuiDialogActions: { styleOverrides: { root: { padding: '8px 24px 20px' } } },
    MuiFormControl: { defaultProps: { variant: 'outlined', size: 'small', fullWidth: true } },
    MuiOutlinedInput: { styleOverrides: { notchedOutline: { borderColor: palette.outline } } },
    MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
    MuiStack: { defaultProps: { useFlexGap: true } },
    MuiTableCell: { styleOverrides: { root: { borderColor: palette.divider, fontSize: '0.9375rem' } } },
    MuiTextField: { defaultProps: { variant: 'outlined', size: 'small', fullWidth: true } },
    MuiToggleButton: {
      styleOverrides: {
        root: { flexGrow: 1, paddingInline: 12, '&.Mui-selected': { backgroundColor: palette.primary.tint } },
      },
    },
    MuiToggleButtonGroup: { styleOverrides: { root: { backgroundColor: palette.background.paper } } },
    RaSkipNavigationButton: {
      styleOverrides: {
        root: { '&&': { backgroundColor: palette.primary.main, color: palette.primary.contrastText } },
      },
    },
    RaNotification: {
      defaultProps: { anchorOrigin: { vertical: 'top', horizontal: 'right' }, autoHideDuration: 6000 },
    },
  },
});

export const lightTheme = createThemeOptions(lightPalette);
export const darkTheme = createThemeOptions(darkPalette);
