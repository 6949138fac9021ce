import { formatPhone } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { useCore } from '../../context/CoreContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOutboxEntries } from '../../hooks/useOutbox.js';
import { useProfile } from '../../hooks/useRecords.js';
import { isUnsent } from '../../services/outbox/policy.js';
import Card from '../Card.js';
import Row from '../Row.js';

export default function AccountCard() {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { session } = useCore();
  const { confirm } = useFeedback();
  const { isGuest } = useAccount();
  const { phone, email, displayName } = useProfile();
  const unsent = useOutboxEntries(isUnsent).length;
  const attempt = useAttempt();

  async function signOut() {
    const text = unsent > 0 ? t('profile.signOutUnsent', { number: unsent }) : t('profile.signOutText');
    const sure = await confirm({
      title: t('profile.signOutTitle'),
      text,
      yes: t('profile.signOut'),
      destructive: unsent > 0,
    });
    if (sure) await attempt(session.signOut);
  }

  return (
    <Card rows title={t('profile.account')}>
      {isGuest ? (
        <Row
          icon="login"
          title={t('common.signIn')}
          subtitle={t('profile.guestHint')}
          onPress={() => navigate('SignIn')}
        />
      ) : (
        <>
          <Row
            icon="account"
            title={t('profile.displayName')}
            subtitle={displayName ?? t('profile.notChosen')}
            onPress={() => navigate('DisplayName')}
          />
          <Row
            icon="logout"
            title={t('profile.signOut')}
            subtitle={phone ? formatPhone(phone) : email}
            onPress={signOut}
          />
          <Row icon="delete" tone="rose" title={t('profile.deleteAccount')} onPress={() => navigate('DeleteAccount')} />
        </>
      )}
    </Card>
  );
}
