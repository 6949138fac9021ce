import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Tag from '../Tag.js';

/** An own post that is not reachable in its thread. `reason` is 'hidden' or 'threadUnavailable'. */
export default function HiddenPostCard({ text, reason, onDelete }) {
  const { t } = useLocale();

  return (
    <Card>
      <Tag icon="eye-off-outline" tone={reason === 'hidden' ? 'amber' : 'muted'} text={t(`club.myPosts.${reason}`)} />
      <AppText selectable>{text}</AppText>
      <Button kind="tonal" tone="rose" label={t('common.delete')} onPress={onDelete} />
    </Card>
  );
}
