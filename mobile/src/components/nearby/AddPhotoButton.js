import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useGate } from '../../hooks/useGate.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import Button from '../Button.js';
import PhotoSourceSheet from './PhotoSourceSheet.js';

/** Takes the options of `usePhotoPicker` as props. */
export default function AddPhotoButton({ targetId, maxCount, onPhoto }) {
  const { t } = useLocale();
  const { toast } = useFeedback();
  const pickPhotos = usePhotoPicker({ targetId, maxCount, onPhoto });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handlePress = useGate(['account'], () => {
    if (maxCount > 0) setIsSheetOpen(true);
    else toast(t('errors.too_many_photos'));
  });

  return (
    <>
      <Button kind="tonal" icon="camera-plus-outline" label={t('photos.add')} onPress={handlePress} />
      {isSheetOpen && <PhotoSourceSheet pickPhotos={pickPhotos} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}
