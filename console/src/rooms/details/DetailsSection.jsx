import { districtLabel } from '@botam/domain';
import { formatHoursText } from '@botam/domain/roomImport/index.js';
import { Box, Typography } from '@mui/material';
import { Fragment } from 'react';
import { useLocaleState, useTranslate } from 'react-admin';
import MapLink from '../components/MapLink.jsx';
import Section from '../components/Section.jsx';
import { formatDate, formatRating, joinParts } from '../format.js';

export default function DetailsSection({ title, room }) {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const reviewCountText = translate('rooms.reviewCount', { smart_count: room.reviewCount });

  const details = {
    name: room.name,
    placeType: translate(`rooms.placeTypes.${room.placeType}`),
    districtId: districtLabel(room.districtId, language),
    address: room.address,
    position: <MapLink position={room} />,
    directions: room.directions,
    hours: formatHoursText(room.hours, language),
    access: translate(`rooms.accessTypes.${room.access}`),
    amenities: joinParts(...room.amenities.map((amenity) => translate(`rooms.fields.${amenity}`))),
    rating: room.rating ? joinParts(formatRating(room.rating), reviewCountText) : '',
    createdAt: joinParts(formatDate(room.createdAt), translate(`rooms.sources.${room.source}`)),
  };

  return (
    <Section title={title}>
      <Box
        component="dl"
        sx={{ m: 0, display: 'grid', gridTemplateColumns: 'minmax(96px, 1fr) 2fr', columnGap: 2, rowGap: 1 }}
      >
        {Object.entries(details).map(([field, value]) => (
          <Fragment key={field}>
            <Typography component="dt" color="textSecondary">
              {translate(`rooms.fields.${field}`)}
            </Typography>
            <Typography component="dd">{value || '—'}</Typography>
          </Fragment>
        ))}
      </Box>
    </Section>
  );
}
