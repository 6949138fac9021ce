import { RESEND_SECONDS } from '@botam/domain';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useToday.js';
import Button from '../Button.js';

export default function ResendButton({ sentAt, ...props }) {
  const { t } = useLocale();
  const seconds = RESEND_SECONDS - Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));

  return (
    <Button
      kind="plain"
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      disabled={seconds > 0}
      {...props}
    />
  );
}
