import { useCore } from '../../context/CoreContext.js';
import { useDevice } from '../../hooks/useAccount.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmDialog from '../ConfirmDialog.js';

/** Asked when she signs in to an account that has data of its own, and again after a restart until she answers. */
export default function GuestDataQuestion() {
  const { t } = useLocale();
  const { session } = useCore();
  const attempt = useAttempt();
  if (!useDevice(({ askAboutGuestData }) => askAboutGuestData)) return null;

  return (
    <ConfirmDialog
      title={t('signIn.guestDataTitle')}
      text={t('signIn.guestDataText')}
      yes={t('signIn.guestDataAdd')}
      no={t('signIn.guestDataSkip')}
      onAnswer={(add) => add !== null && attempt(() => session.settleGuestData(add))}
    />
  );
}
