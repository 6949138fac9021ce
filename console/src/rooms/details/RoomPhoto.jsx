import BrokenImageIcon from '@mui/icons-material/BrokenImageRounded';
import { Box } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslate } from 'react-admin';
import { api } from '../../api/client.js';

/** A pending room's photo needs the session token, which <img src> cannot send, so the file is fetched as a Blob. */
export default function RoomPhoto({ id, index, size = 'thumbnail', sx }) {
  const translate = useTranslate();
  const label = translate('rooms.photos.number', { number: index + 1 });
  const { data: blob, isError } = useQuery({
    queryKey: ['room-photo', id, size],
    queryFn: () => api.get(`/photos/${id}/${size}`, { responseType: 'blob' }),
    staleTime: 'static',
  });

  const attachBlob = useCallback(
    (image) => {
      const url = URL.createObjectURL(blob);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );

  if (blob) return <Box component="img" ref={attachBlob} alt={label} sx={[styles.frame, sx]} />;
  return (
    <Box role="img" aria-label={label} sx={[styles.frame, sx]}>
      {isError && <BrokenImageIcon color="action" titleAccess={translate('rooms.photos.failed')} />}
    </Box>
  );
}

const styles = {
  frame: {
    display: 'grid',
    placeItems: 'center',
    flexShrink: 0,
    objectFit: 'cover',
    borderRadius: 1,
    bgcolor: 'neutral.tint',
  },
};
