import { patchProfile } from '@botam/domain';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconText from '../../components/IconText.js';
import SupportRow from '../../components/profile/SupportRow.js';
import Screen from '../../components/Screen.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange, useProfile } from '../../hooks/useRecords.js';

const RULES = [
  { name: 'respect', icon: 'hand-heart', tone: 'rose' },
  { name: 'experience', icon: 'medical-bag', tone: 'green' },
  { name: 'advertising', icon: 'bullhorn-outline', tone: 'amber' },
  { name: 'privacy', icon: 'lock', tone: 'primary' },
  { name: 'anonymity', icon: 'incognito', tone: 'primary' },
];

export default function ClubRulesScreen({ navigation }) {
  const { t } = useLocale();
  const { isGuest } = useAccount();
  const { clubRulesAccepted } = useProfile();
  const change = useChange();

  async function handleAccept() {
    if (await change(patchProfile({ clubRulesAccepted: true }))) navigation.goBack();
  }

  return (
    <Screen
      title={t('profile.clubRules')}
      footer={isGuest || clubRulesAccepted ? null : <Button label={t('club.rules.accept')} onPress={handleAccept} />}
    >
      <Card>
        {RULES.map(({ name, icon, tone }) => (
          <IconText
            key={name}
            icon={icon}
            tone={tone}
            title={t(`club.rules.${name}.title`)}
            text={t(`club.rules.${name}.text`)}
          />
        ))}
      </Card>
      <Card title={t('club.rules.enforcement.title')}>
        <AppText>{t('club.rules.enforcement.text')}</AppText>
        <SupportRow />
      </Card>
    </Screen>
  );
}
