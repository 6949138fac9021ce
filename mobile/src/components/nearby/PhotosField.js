import { MAX_ROOM_PHOTOS } from '@botam/domain';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import IconBadge from '../IconBadge.js';
import Touchable from '../Touchable.js';
import AddPhotoButton from './AddPhotoButton.js';
import StoredPhoto from './StoredPhoto.js';

export default function PhotosField({ form }) {
  const { t } = useLocale();
  const { services, reportFault } = useCore();
  const { field } = useController({ control: form.control, name: 'photoKeys' });
  const photoKeys = field.value;

  function handleRemove(photoKey) {
    field.onChange(photoKeys.filter((key) => key !== photoKey));
    services.photoStore.removePhoto(photoKey).catch(reportFault);
  }

  return (
    <Card title={t('photos.title')}>
      {photoKeys.length === 0 ? (
        <AppText tone="muted">{t('photos.formHint')}</AppText>
      ) : (
        <View style={styles.photos}>
          {photoKeys.map((photoKey, index) => (
            <View key={photoKey}>
              <StoredPhoto
                photoKey={photoKey}
                label={t('photos.label', { number: index + 1, total: photoKeys.length })}
              />
              <Touchable
                label={t('photos.remove', { number: index + 1 })}
                onPress={() => handleRemove(photoKey)}
                style={styles.remove}
              >
                <IconBadge name="close" tone="muted" size={28} />
              </Touchable>
            </View>
          ))}
        </View>
      )}
      <AddPhotoButton
        targetId="new-room"
        maxCount={MAX_ROOM_PHOTOS - photoKeys.length}
        onPhoto={(photoKey) => field.onChange([...form.getValues('photoKeys'), photoKey])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 4 },
});
