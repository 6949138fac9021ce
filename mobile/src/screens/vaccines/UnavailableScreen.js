import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Steppe from '../../components/art/Steppe.js';
import LibraryState from '../../components/LibraryState.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';

/** Replaces a vaccination screen whose baby or visit is gone. It mentions neither, because the stage may have ended. */
export default function UnavailableScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('tabs.guide')}>
      <LibraryState kind="vaccines">
        <Placeholder
          art={Steppe}
          title={t('vaccines.unavailableTitle')}
          action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      </LibraryState>
    </Screen>
  );
}
