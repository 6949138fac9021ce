import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProfile } from '../../hooks/useRecords.js';
import Card from '../Card.js';
import Row from '../Row.js';

export default function MineCard({ stage }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { role } = useProfile();
  const signedIn = !useAccount().isGuest;

  const rows = [
    { shown: role === 'moderator', screen: 'Moderation', icon: 'shield-check', title: 'profile.moderation' },
    {
      shown: stage.kind !== 'ended',
      screen: 'SavedCalculations',
      icon: 'cash-multiple',
      title: 'profile.calculations',
    },
    { shown: signedIn, screen: 'MyPosts', icon: 'forum', title: 'profile.posts' },
    { shown: signedIn, screen: 'MyRooms', icon: 'map-marker-plus', title: 'profile.rooms' },
    { shown: signedIn, screen: 'MyReviews', icon: 'star', title: 'profile.reviews' },
    { shown: signedIn, screen: 'Blocked', icon: 'account-cancel', title: 'profile.blocked' },
    { shown: signedIn, screen: 'Outbox', icon: 'cloud-upload', title: 'outbox.title' },
  ].filter(({ shown }) => shown);
  if (rows.length === 0) return null;

  return (
    <Card rows title={t('profile.mine')}>
      {rows.map(({ screen, icon, title }) => (
        <Row key={screen} icon={icon} title={t(title)} onPress={() => navigate(screen)} />
      ))}
    </Card>
  );
}
