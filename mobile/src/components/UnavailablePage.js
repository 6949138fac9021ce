import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../hooks/useLocale.js';
import Steppe from './art/Steppe.js';
import LibraryState from './LibraryState.js';
import Placeholder from './Placeholder.js';
import Screen from './Screen.js';

/** Replaces a page that is withdrawn, deleted or hidden. With `kind`, it waits for that kind's first sync. */
export default function UnavailablePage({ kind }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  const placeholder = (
    <Placeholder
      art={Steppe}
      title={t('guide.unavailableTitle')}
      text={t('guide.unavailableText')}
      action={{ label: t('guide.goBack'), onPress: () => navigation.goBack() }}
    />
  );

  return (
    <Screen title={t('tabs.guide')}>
      {kind ? <LibraryState kind={kind}>{placeholder}</LibraryState> : placeholder}
    </Screen>
  );
}
