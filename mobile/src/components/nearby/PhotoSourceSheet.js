import { useMutation } from '@tanstack/react-query';
import { useCore } from '../../context/CoreContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ErrorText from '../ErrorText.js';
import Note from '../Note.js';
import Sheet from '../Sheet.js';

/** It stays open under the system picker, because iOS cannot present a picker from a modal that is closing. */
export default function PhotoSourceSheet({ pickPhotos, onDismiss }) {
  const { t, format } = useLocale();
  const { services, reportFault } = useCore();
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: (source) => pickPhotos(source),
    onSuccess(photoCount) {
      if (photoCount > 0) onDismiss();
    },
    onError: reportFault,
  });
  const errorText = error && format.error(error);
  const isDenied = error?.code === 'camera_denied';
  useAnnouncement(isDenied ? errorText : null);

  const renderSourceButton = (source, icon, kind) => (
    <Button
      kind={kind}
      icon={icon}
      label={t(`photos.sources.${source}`)}
      busy={isPending && variables === source}
      disabled={isPending}
      onPress={() => mutate(source)}
    />
  );

  return (
    <Sheet title={t('photos.guidanceTitle')} onDismiss={onDismiss}>
      <AppText tone="muted">{t('photos.guidance')}</AppText>
      {isDenied ? (
        <Note
          icon="camera-off-outline"
          text={errorText}
          action={t('nearby.openSettings')}
          onPress={services.openSettings}
        />
      ) : (
        <ErrorText text={errorText} />
      )}
      {renderSourceButton('library', 'image-multiple-outline', 'tonal')}
      {renderSourceButton('camera', 'camera-outline', 'filled')}
    </Sheet>
  );
}
