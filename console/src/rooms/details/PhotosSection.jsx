import { Box, ButtonBase } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import SecondaryText from '../components/SecondaryText.jsx';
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
      <SecondaryText>{translate(photoIds.length > 0 ? 'rooms.photos.hint' : 'rooms.photos.empty')}</SecondaryText>
      {openIndex >= 0 && <PhotoDialog id={openId} index={openIndex} onClose={() => setOpenId(null)} />}
    </Section>
  );
}
