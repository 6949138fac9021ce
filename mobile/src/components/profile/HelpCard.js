import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import Card from '../Card.js';
import Row from '../Row.js';
import SupportRow from './SupportRow.js';

export default function HelpCard() {
  const { t } = useLocale();
  const { navigate } = useNavigation();

  return (
    <Card rows title={t('profile.help')}>
      <SupportRow />
      <Row icon="hand-heart" tone="green" title={t('profile.clubRules')} onPress={() => navigate('ClubRules')} />
      <Row icon="lock" tone="green" title={t('profile.privacy')} onPress={() => navigate('Privacy')} />
      <Row icon="text-box" tone="green" title={t('profile.terms')} onPress={() => navigate('Terms')} />
      <Row icon="information" tone="green" title={t('profile.about')} onPress={() => navigate('About')} />
    </Card>
  );
}
