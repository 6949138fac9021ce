import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSend } from '../../hooks/useOutbox.js';
import { useRoomEntries } from '../../hooks/useRoomQueries.js';
import Button from '../Button.js';
import Sheet from '../Sheet.js';
import Touchable from '../Touchable.js';
import RoomPhoto from './RoomPhoto.js';

/** A strip of thumbnails. Each opens the full photo, with Delete for its author and Report for other users. */
export default function RoomPhotos({ room, onReport }) {
  const { t } = useLocale();
  const { confirm } = useFeedback();
  const send = useSend();
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const deletions = useRoomEntries(room.id, ['photoDeletion']).filter(({ state }) => state !== 'failed');

  const photos = room.photos
    .filter(({ id }) => !deletions.some(({ payload }) => payload.photoId === id))
    .map((photo, index, all) => ({ ...photo, label: t('photos.label', { number: index + 1, total: all.length }) }));
  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  if (photos.length === 0) return null;

  async function handleDelete() {
    setOpenPhotoId(null);
    if (await confirm({ title: t('photos.deleteTitle'), yes: t('common.delete'), destructive: true })) {
      await send('photoDeletion', { roomId: room.id, roomName: room.name, photoId: openPhoto.id });
    }
  }

  function handleReport() {
    setOpenPhotoId(null);
    onReport('photo', openPhoto.id);
  }

  return (
    <>
      <FlatList
        horizontal
        data={photos}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
        renderItem={({ item: { id, label } }) => (
          <Touchable label={label} onPress={() => setOpenPhotoId(id)}>
            <RoomPhoto room={room} photoId={id} size="thumbnail" label={label} style={styles.thumbnail} />
          </Touchable>
        )}
      />
      {openPhoto && (
        <Sheet title={openPhoto.label} onDismiss={() => setOpenPhotoId(null)}>
          <RoomPhoto room={room} photoId={openPhoto.id} size="full" label={room.name} style={styles.full} />
          {openPhoto.isOwn ? (
            <Button kind="tonal" tone="rose" label={t('photos.delete')} onPress={handleDelete} />
          ) : (
            <Button kind="tonal" icon="flag-outline" label={t('photos.report')} onPress={handleReport} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },
  stripContent: { gap: 8, paddingHorizontal: GUTTER },
  thumbnail: { width: 192, height: 144 },
  full: { width: '100%', aspectRatio: 1 },
});
