import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import Avatar from './Avatar.js';
import { getAuthorName } from './labels.js';

/** The author, age and menu button of a post. `note` is shown before the age. */
export default function PostHeader({ post, note, now, menuLabel, onOpenMenu }) {
  const { t, format } = useLocale();
  const isLargeText = useLargeText();
  const name = getAuthorName(post, t);

  return (
    <View style={styles.header}>
      {!isLargeText && <Avatar post={post} />}
      <View accessible style={styles.byline}>
        <AppText variant="strong">{post.isOwn ? t('club.ownName', { name }) : name}</AppText>
        <AppText variant="caption" tone="muted">
          {[note, format.ago(post.createdAt, now)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <IconButton icon="dots-vertical" tone="muted" label={menuLabel} onPress={onOpenMenu} style={styles.menuButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  byline: { flex: 1 },
  menuButton: { marginHorizontal: -12, marginVertical: -4 },
});
