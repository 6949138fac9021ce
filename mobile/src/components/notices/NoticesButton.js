import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useUnreadNotices } from '../../hooks/useUnreadNotices.js';
import CountBadge from '../CountBadge.js';
import IconButton from '../IconButton.js';

/** A header button with the unread count. Renders nothing for a guest. */
export default function NoticesButton() {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { isGuest } = useAccount();
  const unreadCount = useUnreadNotices();
  if (isGuest) return null;

  return (
    <View>
      <IconButton
        icon="bell"
        fill="card"
        label={unreadCount > 0 ? t('notices.titleWithCount', { number: unreadCount }) : t('notices.title')}
        onPress={() => navigate('Notices')}
      />
      <View style={styles.badgeAnchor}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badgeAnchor: { position: 'absolute', top: 0, left: 0, right: 6 },
});
