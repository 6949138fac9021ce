import { Box, Stack } from '@mui/material';
import { useLayoutEffect } from 'react';
import { SkipNavigationButton, TitlePortal } from 'react-admin';
import { useLocation } from 'react-router-dom';
import Header from './Header.jsx';
import PageRoot from './PageRoot.jsx';

/** A page sets the <h1> with react-admin's <Title>, or with the `title` prop of <List>, <Show> or <Edit>. */
export default function Layout({ children }) {
  const { pathname } = useLocation();

  // A layout effect runs before react-admin restores the scroll position of a list.
  useLayoutEffect(() => {
    window.scrollTo(0, 0);
  }, [pathname]);

  return (
    <PageRoot>
      <Stack direction={{ md: 'row' }}>
        <header>
          <SkipNavigationButton />
          <Header />
        </header>
        <Box component="main" id="main-content" sx={{ flexGrow: 1, minWidth: 0, p: { xs: 2, md: 3 }, outline: 0 }}>
          <TitlePortal variant="h1" sx={{ mb: 2, whiteSpace: 'normal', overflowWrap: 'anywhere' }} />
          {children}
        </Box>
      </Stack>
    </PageRoot>
  );
}
