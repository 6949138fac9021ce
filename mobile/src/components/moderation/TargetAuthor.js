import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import Button from '../Button.js';
import Card from '../Card.js';
import IconText from '../IconText.js';
import Tag from '../Tag.js';
import BanSheet from './BanSheet.js';
import { formatUserName } from './formatUserName.js';

export default function TargetAuthor({ target: { author, anonymous } }) {
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = formatUserName(author, t);

  return (
    <Card>
      <IconText
        icon={anonymous ? 'incognito' : 'account'}
        title={name}
        text={t(anonymous ? 'moderation.target.anonymous' : 'moderation.target.author')}
      />
      {author?.banned && <Tag icon="account-cancel" tone="rose" text={t('moderation.target.banned')} />}
      {author?.role === 'mother' && !author.banned && (
        <Button
          kind="plain"
          tone="rose"
          label={t('moderation.bans.add')}
          spokenLabel={t('moderation.bans.addFor', { name })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && author && <BanSheet user={author} onDismiss={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
