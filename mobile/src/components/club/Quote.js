import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import { getAuthorName } from './labels.js';

// `numberOfLines` does not shorten what a screen reader says, so the text is cut as well.
const MAX_CHARACTER_COUNT = 200;

/** The answer that a reply points at. `answer` is undefined when it is deleted, hidden or blocked. */
export default function Quote({ answer, lineCount = 2, style }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const text = answer
    ? [...answer.body.replace(/\s+/g, ' ')].slice(0, MAX_CHARACTER_COUNT).join('')
    : t('club.thread.quoteUnavailable');

  return (
    <View accessible style={[styles.quote, { borderColor: colors[answer ? 'primary' : 'outline'] }, style]}>
      {answer && (
        <AppText variant="label" tone="primary" numberOfLines={1}>
          {t('club.thread.inReplyTo', { name: getAuthorName(answer, t) })}
        </AppText>
      )}
      <AppText variant="caption" tone="muted" numberOfLines={lineCount}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 3, paddingLeft: 8 },
});
