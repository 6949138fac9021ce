import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Tag from '../Tag.js';
import Touchable from '../Touchable.js';
import { getAuthorName } from './labels.js';

/** Thank and Reply. Without `onThank` only the count is shown, and without `onReply` there is no Reply button. */
export default function AnswerActions({ answer, onThank, onReply }) {
  const { t } = useLocale();
  const { thanked = false, thankCount } = answer;
  const name = getAuthorName(answer, t);
  const thanksText = thankCount > 0 ? t('club.thread.thanksCount', { number: thankCount }) : t('club.thread.thanks');
  const thanksTone = thanked ? 'rose' : 'muted';

  function handleThank() {
    selectionAsync();
    onThank(!thanked);
  }

  if (!onThank) return thankCount > 0 ? <Tag icon="heart" tone="rose" text={thanksText} /> : null;

  return (
    <View style={styles.actions}>
      <Touchable
        role="checkbox"
        checked={thanked}
        label={`${thanksText}, ${name}`}
        onPress={handleThank}
        style={styles.action}
      >
        <Icon name={thanked ? 'heart' : 'heart-outline'} size={20} tone={thanksTone} />
        <AppText variant="label" tone={thanksTone}>
          {thanksText}
        </AppText>
      </Touchable>
      {onReply && (
        <Touchable label={`${t('club.thread.reply')}, ${name}`} onPress={onReply} style={styles.action}>
          <Icon name="reply-outline" size={20} tone="muted" />
          <AppText variant="label" tone="muted">
            {t('club.thread.reply')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginTop: -8, marginBottom: -12 },
  action: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
