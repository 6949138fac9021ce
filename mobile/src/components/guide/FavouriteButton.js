import { setNameFavourite } from '@botam/domain';
import { selectionAsync } from 'expo-haptics';
import { useServices } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange, useRecords } from '../../hooks/useRecords.js';
import IconButton from '../IconButton.js';

/** `item` is a name from the library. */
export default function FavouriteButton({ item }) {
  const { t, language } = useLocale();
  const { clock } = useServices();
  const change = useChange();
  const isFavourite = item.id in useRecords('favouriteNames');

  function handlePress() {
    selectionAsync();
    change(setNameFavourite(item.id, !isFavourite, clock.now()));
  }

  return (
    <IconButton
      role="checkbox"
      checked={isFavourite}
      label={t('names.favourite', { name: item.name[language] })}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      tone={isFavourite ? 'rose' : 'muted'}
      onPress={handlePress}
    />
  );
}
