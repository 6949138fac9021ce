import HomeIcon from '@mui/icons-material/HomeRounded';
import LogoutIcon from '@mui/icons-material/LogoutRounded';
import { Box, IconButton, List, Stack, Tooltip, Typography } from '@mui/material';
import { ToggleThemeButton, useLogout, useTranslate } from 'react-admin';
import { getSession } from '../auth/session.js';
import NavigationLink from '../components/NavigationLink.jsx';
import { ContentNavigationLinks } from '../content/index.jsx';
import { RoomNavigationLinks } from '../rooms/index.jsx';
import Brand from './Brand.jsx';
import LanguageSwitch from './LanguageSwitch.jsx';

export default function Sidebar({ onNavigate }) {
  const translate = useTranslate();
  const logout = useLogout();

  return (
    <Stack spacing={1.5} sx={{ width: 264, height: '100vh', p: 2, overflowY: 'auto', bgcolor: 'background.paper' }}>
      <Brand />
      <Box component="nav" aria-label={translate('app.navigation')} sx={{ flexGrow: 1 }}>
        <List disablePadding onClick={onNavigate}>
          <NavigationLink to="/" end icon={HomeIcon} label={translate('home.title')} />
          <ContentNavigationLinks />
          <RoomNavigationLinks />
        </List>
      </Box>
      <LanguageSwitch />
      <Stack direction="row" sx={{ alignItems: 'center', color: 'text.secondary' }}>
        <Typography variant="body2" noWrap sx={{ flexGrow: 1 }}>
          {getSession()?.email}
        </Typography>
        <ToggleThemeButton />
        <Tooltip title={translate('ra.auth.logout')}>
          <IconButton color="inherit" onClick={() => logout({}, undefined, false)}>
            <LogoutIcon />
          </IconButton>
        </Tooltip>
      </Stack>
    </Stack>
  );
}
