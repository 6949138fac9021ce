import { Box, CssBaseline } from '@mui/material';
import { useEffect } from 'react';
import { useLocaleState, useTranslate } from 'react-admin';

/** The background, the base styles, and the document's language and title. */
export default function PageRoot({ children }) {
  const [language] = useLocaleState();
  const title = useTranslate()('app.title');

  useEffect(() => {
    document.documentElement.lang = language;
    document.title = title;
  }, [language, title]);

  return (
    <Box sx={{ minHeight: '100vh', background: ({ palette }) => `${palette.background.gradient} fixed` }}>
      <CssBaseline enableColorScheme />
      {children}
    </Box>
  );
}
