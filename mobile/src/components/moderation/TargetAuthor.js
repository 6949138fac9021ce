import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import IconBadge from '../IconBadge.js';
import Tag from '../Tag.js';
import BanSheet from './BanSheet.js';
import { formatUserName } from './formatUserName.js';

export default function TargetAuthor({ target: { author, anonymous } }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = formatUserName(author, t);

  return (
    <Card>
      <View style={styles.row}>
        <IconBadge name={anonymous ? 'incognito' : 'account'} />
        <View style={styles.content}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" tone="muted">
            {t(anonymous ? 'moderation.target.anonymous' : 'moderation.target.author')}
          </AppText>
        </View>
      </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1 },
});
