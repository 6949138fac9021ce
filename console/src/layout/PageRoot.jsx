import { Box, CssBaseline, ThemeProvider } from '@mui/material';
import { useCallback, useEffect } from 'react';
import { useLocaleState, useTranslate } from 'react-admin';

/** The background, the base styles, and the document's language and title. */
export default function PageRoot({ children }) {
  const [language] = useLocaleState();
  const translate = useTranslate();
  const title = translate('app.title');

  // react-admin does not translate this label of Material UI.
  const localizeTheme = useCallback(
    (theme) => ({
      ...theme,
      components: { ...theme.components, MuiPagination: { defaultProps: { 'aria-label': translate('app.pages') } } },
    }),
    [translate],
  );

  useEffect(() => {
    document.documentElement.lang = language;
    document.title = title;
  }, [language, title]);

  return (
    <Box sx={{ minHeight: '100vh', background: ({ palette }) => `${palette.background.gradient} fixed` }}>
      <CssBaseline enableColorScheme />
      <ThemeProvider theme={localizeTheme}>{children}</ThemeProvider>
    </Box>
  );
}
