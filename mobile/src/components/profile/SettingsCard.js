import { districtLabel, patchProfile, THEMES } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { LANGUAGE_OPTIONS } from '../../constants/languages.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange, useProfile } from '../../hooks/useRecords.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Row from '../Row.js';
import Segments from '../Segments.js';

export default function SettingsCard() {
  const { t, language } = useLocale();
  const { navigate } = useNavigation();
  const profile = useProfile();
  const change = useChange();

  const choice = (setting, options) => (
    <View style={styles.choice}>
      <AppText variant="caption" tone="muted">
        {t(`profile.${setting}`)}
      </AppText>
      <Segments
        label={t(`profile.${setting}`)}
        options={options}
        value={profile[setting]}
        onChange={(value) => change(patchProfile({ [setting]: value }))}
      />
    </View>
  );
  const themes = THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }));

  return (
    <Card rows title={t('profile.settings')}>
      {choice('language', LANGUAGE_OPTIONS)}
      {choice('theme', themes)}
      <Row
        icon="map-marker"
        tone="green"
        title={t('profile.district')}
        subtitle={profile.districtId ? districtLabel(profile.districtId, language) : t('profile.notChosen')}
        onPress={() => navigate('District')}
      />
      <Row icon="bell" tone="amber" title={t('profile.notifications')} onPress={() => navigate('Notifications')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 4, paddingVertical: 4, marginBottom: 4 },
});
