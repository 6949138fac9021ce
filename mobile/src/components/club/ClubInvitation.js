import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import CamelCalf from '../art/CamelCalf.js';
import Button from '../Button.js';
import Card from '../Card.js';
import IconText from '../IconText.js';
import Placeholder from '../Placeholder.js';
import Screen from '../Screen.js';

const BENEFITS = [
  { name: 'anonymous', icon: 'incognito', tone: 'primary' },
  { name: 'month', icon: 'calendar-heart', tone: 'rose' },
  { name: 'district', icon: 'home-group', tone: 'green' },
];

/** The screen that a guest sees in place of Club content. `home` is passed to Screen. */
export default function ClubInvitation({ home }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();

  return (
    <Screen
      home={home}
      title={t('tabs.club')}
      footer={<Button label={t('common.signIn')} onPress={() => navigate('SignIn')} />}
    >
      <Placeholder art={CamelCalf} title={t('club.invitation.title')} text={t('club.invitation.text')} />
      <Card>
        {BENEFITS.map(({ name, icon, tone }) => (
          <IconText key={name} icon={icon} tone={tone} text={t(`club.invitation.${name}`)} />
        ))}
      </Card>
      <Button kind="plain" label={t('profile.clubRules')} onPress={() => navigate('ClubRules')} />
    </Screen>
  );
}
