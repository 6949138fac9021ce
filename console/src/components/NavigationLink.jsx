import { ListItem, ListItemButton, ListItemIcon, ListItemText } from '@mui/material';
import { NavLink } from 'react-router-dom';

/** An entry of the sidebar. `label` is translated text and `icon` is a component. */
export default function NavigationLink({ to, label, icon: Icon, end = false }) {
  return (
    <ListItem disablePadding>
      <ListItemButton component={NavLink} to={to} end={end} sx={styles.link}>
        <ListItemIcon sx={{ minWidth: 36, color: 'inherit' }}>
          <Icon />
        </ListItemIcon>
        <ListItemText primary={label} slotProps={{ primary: { sx: { fontWeight: 'inherit' } } }} />
      </ListItemButton>
    </ListItem>
  );
}

const styles = {
  link: {
    borderRadius: 1,
    px: 1.5,
    py: 0.75,
    color: 'text.secondary',
    '&.active': { bgcolor: 'primary.tint', color: 'primary.main', fontWeight: 700 },
  },
};
