import { Box, ButtonBase, Typography } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import Section from '../components/Section.jsx';
import PhotoDialog from './PhotoDialog.jsx';
import RoomPhoto from './RoomPhoto.jsx';

export default function PhotosSection({ photoIds }) {
  const translate = useTranslate();
  const [openId, setOpenId] = useState(null);
  const openIndex = photoIds.indexOf(openId);

  return (
    <Section title={translate('rooms.photos.title')}>
      {photoIds.length > 0 && (
        <Box sx={{ display: 'grid', gap: 1, gridTemplateColumns: 'repeat(auto-fill, minmax(140px, 1fr))' }}>
          {photoIds.map((id, index) => (
            <ButtonBase key={id} focusRipple onClick={() => setOpenId(id)} sx={{ borderRadius: 1 }}>
              <RoomPhoto id={id} index={index} sx={{ width: '100%', aspectRatio: '4 / 3' }} />
            </ButtonBase>
          ))}
        </Box>
      )}
      <Typography variant="body2" color="textSecondary">
        {translate(photoIds.length > 0 ? 'rooms.photos.hint' : 'rooms.photos.empty')}
      </Typography>
      {openIndex >= 0 && <PhotoDialog id={openId} index={openIndex} onClose={() => setOpenId(null)} />}
    </Section>
  );
}
