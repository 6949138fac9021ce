import { MAX_ROOM_PHOTOS } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useRoomEntries } from '../../hooks/useRoomQueries.js';
import Button from '../Button.js';
import Card from '../Card.js';
import WriteState from '../WriteState.js';
import AddPhotoButton from './AddPhotoButton.js';
import StoredPhoto from './StoredPhoto.js';

/** The buttons that the room's `status` allows, and the photos that are waiting to upload. */
export default function RoomActions({ room, hasOwnReview, onWriteReview, onReport }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { banned } = useProfile();
  const { outbox } = useAccount();
  const attempt = useAttempt();
  const photoEntries = useRoomEntries(room.id, ['photo']);

  const canContribute = room.status === 'approved' && !banned;
  const canAddPhoto = canContribute || (room.status === 'pending' && !banned);
  const canDelete = room.isOwn && (room.status === 'pending' || room.status === 'rejected');
  if (!canAddPhoto && !canDelete) return null;

  const target = { roomId: room.id, roomName: room.name };
  const ownPhotoCount = room.photos.filter(({ isOwn }) => isOwn).length + photoEntries.length;

  async function handleDelete() {
    const question = { title: t('room.deleteTitle'), text: t('room.deleteText'), yes: t('common.delete') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await attempt(async () => {
      await outbox.add('roomDeletion', target);
      await outbox.forget(photoEntries);
      navigation.goBack();
    });
  }

  return (
    <Card>
      {photoEntries.map((entry) => (
        <Fragment key={entry.id}>
          <StoredPhoto photoKey={entry.payload.photoKey} label={t('writes.photo')} />
          <WriteState entry={entry} />
        </Fragment>
      ))}
      {canContribute && (
        <Button
          kind="tonal"
          icon="star-outline"
          label={t(hasOwnReview ? 'reviews.edit' : 'reviews.write')}
          onPress={onWriteReview}
        />
      )}
      {canAddPhoto && (
        <AddPhotoButton
          targetId={room.id}
          maxCount={MAX_ROOM_PHOTOS - ownPhotoCount}
          onPhoto={(photoKey) => outbox.add('photo', { ...target, photoKey })}
        />
      )}
      {canContribute && (
        <Button
          kind="plain"
          icon="flag-outline"
          label={t('room.reportProblem')}
          onPress={() => onReport('room', room.id)}
        />
      )}
      {canDelete && <Button kind="plain" tone="rose" label={t('room.delete')} onPress={handleDelete} />}
    </Card>
  );
}
