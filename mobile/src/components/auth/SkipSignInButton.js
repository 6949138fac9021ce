import { useAccount } from '../../hooks/useAccount.js';
import { useLeaveSignIn } from '../../hooks/useLeaveSignIn.js';
import { useLocale } from '../../hooks/useLocale.js';
import Button from '../Button.js';

export default function SkipSignInButton() {
  const { t } = useLocale();
  const { isGuest } = useAccount();
  const leave = useLeaveSignIn();

  return <Button kind="plain" label={t(isGuest ? 'signIn.asGuest' : 'signIn.notNow')} onPress={leave} />;
}
