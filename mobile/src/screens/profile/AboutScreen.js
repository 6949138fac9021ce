import AppText from '../../components/AppText.js';
import CamelCalf from '../../components/art/CamelCalf.js';
import Card from '../../components/Card.js';
import Markdown from '../../components/Markdown.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import { useServices } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function AboutScreen() {
  const { t } = useLocale();
  const { version } = useServices();

  return (
    <Screen title={t('profile.about')}>
      <Placeholder art={CamelCalf} title={t('appName')} text={t('about.version', { version })} />
      <Card>
        <AppText>{t('about.name')}</AppText>
        <AppText>{t('about.promise')}</AppText>
        <AppText>{t('about.notAdvice')}</AppText>
      </Card>
      <Card title={t('about.credits')}>
        <Markdown text={t('about.creditsText')} />
      </Card>
    </Screen>
  );
}
