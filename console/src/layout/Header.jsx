import MenuIcon from '@mui/icons-material/MenuRounded';
import { Box, Drawer, IconButton, Stack, useMediaQuery } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import Brand from './Brand.jsx';
import Sidebar from './Sidebar.jsx';

/** The sidebar in a wide window. In a narrow one, a top bar that opens the sidebar as a drawer. */
export default function Header() {
  const translate = useTranslate();
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = () => setIsOpen(false);

  if (isWide) {
    return (
      <Box sx={{ position: 'sticky', top: 0 }}>
        <Sidebar />
      </Box>
    );
  }
  return (
    <Stack direction="row" spacing={1} sx={{ p: 1, alignItems: 'center', bgcolor: 'background.paper' }}>
      <IconButton size="large" aria-label={translate('ra.action.open_menu')} onClick={() => setIsOpen(true)}>
        <MenuIcon />
      </IconButton>
      <Brand />
      <Drawer open={isOpen} onClose={handleClose} slotProps={{ paper: { 'aria-label': translate('app.navigation') } }}>
        <Sidebar onNavigate={handleClose} />
      </Drawer>
    </Stack>
  );
}
