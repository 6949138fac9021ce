import { DUPLICATE_RADIUS_METRES } from '@botam/domain';
import RoomIcon from '@mui/icons-material/PlaceRounded';
import { Avatar, Button, List, ListItem, Stack } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import Tag from '../../components/Tag.jsx';
import RoomLink from '../components/RoomLink.jsx';
import RoomStatusTag from '../components/RoomStatusTag.jsx';
import SecondaryText from '../components/SecondaryText.jsx';
import Section from '../components/Section.jsx';
import { formatMetres, joinParts } from '../format.js';
import MergeDialog from './MergeDialog.jsx';
import RoomPhoto from './RoomPhoto.jsx';

function NeighbourItem({ neighbour, isMergeable, onMerge }) {
  const translate = useTranslate();
  const { id, name, status, address, directions, distanceMetres, photoIds } = neighbour;

  return (
    <ListItem disableGutters sx={{ gap: 1.5, flexWrap: 'wrap' }}>
      {photoIds.length > 0 ? (
        <RoomPhoto id={photoIds[0]} index={0} sx={styles.thumbnail} />
      ) : (
        <Avatar variant="rounded" sx={styles.thumbnail}>
          <RoomIcon />
        </Avatar>
      )}
      <Stack spacing={0.25} sx={{ flex: '1 1 160px', alignItems: 'flex-start' }}>
        <RoomLink id={id} name={name} />
        <SecondaryText>{joinParts(formatMetres(distanceMetres), directions || address)}</SecondaryText>
        <Stack direction="row" spacing={0.5} sx={{ flexWrap: 'wrap' }}>
          <RoomStatusTag status={status} />
          {distanceMetres <= DUPLICATE_RADIUS_METRES && (
            <Tag color="warning" label={translate('rooms.neighbours.duplicate')} />
          )}
        </Stack>
      </Stack>
      {isMergeable && (
        <Button aria-label={`${translate('rooms.merge.label')}: ${name}`} onClick={onMerge}>
          {translate('rooms.merge.label')}
        </Button>
      )}
    </ListItem>
  );
}

export default function NeighboursSection({ room }) {
  const translate = useTranslate();
  const [mergeNeighbour, setMergeNeighbour] = useState(null);
  const isMergeable = ({ status }) => room.status !== 'rejected' && [room.status, status].includes('approved');

  return (
    <Section title={translate('rooms.neighbours.title')}>
      {room.neighbours.length > 0 && (
        <List disablePadding>
          {room.neighbours.map((neighbour) => (
            <NeighbourItem
              key={neighbour.id}
              neighbour={neighbour}
              isMergeable={isMergeable(neighbour)}
              onMerge={() => setMergeNeighbour(neighbour)}
            />
          ))}
        </List>
      )}
      {room.neighbours.length === 0 && <SecondaryText>{translate('rooms.neighbours.empty')}</SecondaryText>}
      {!room.neighbours.every(isMergeable) && <SecondaryText>{translate('rooms.neighbours.hint')}</SecondaryText>}
      {mergeNeighbour && <MergeDialog room={room} neighbour={mergeNeighbour} onClose={() => setMergeNeighbour(null)} />}
    </Section>
  );
}

const styles = { thumbnail: { width: 72, height: 72, bgcolor: 'primary.tint', color: 'primary.main' } };
