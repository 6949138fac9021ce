import { answerFormSchema, POST_BODY_MAX } from '@botam/domain';
import { useImperativeHandle } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, MAX_FONT_SCALE } from '../../constants/theme.js';
import { useCreatePost } from '../../hooks/useCreatePost.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSingleSubmit } from '../../hooks/useSingleSubmit.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import TextField from '../TextField.js';
import Quote from './Quote.js';

const EMPTY_ANSWER = { body: '', replyToId: null };

/** The answer form. `ref.current.startReply(answerId)` quotes that answer and focuses the field. */
export default function Composer({ ref, question, answersById, onQueued }) {
  const { t } = useLocale();
  const { form, dropDraft } = useDraftForm(`answer:${question.id}`, answerFormSchema, EMPTY_ANSWER);
  const { body, replyToId } = useWatch({ control: form.control });
  const anonymous = question.isOwn && question.anonymous;

  useImperativeHandle(ref, () => ({
    startReply(answerId) {
      form.setValue('replyToId', answerId);
      form.setFocus('body');
    },
  }));

  const createAnswer = useCreatePost('answer', (answerId) => {
    form.reset(EMPTY_ANSWER);
    dropDraft();
    onQueued(answerId);
  });

  const handleSubmit = useSingleSubmit(form, (values) =>
    createAnswer(
      { ...values, questionId: question.id, byAsker: question.isOwn, anonymous, thankCount: 0 },
      { dependsOn: question.entry?.id },
    ),
  );

  return (
    <>
      {replyToId && (
        <View style={styles.row}>
          <Quote answer={answersById.get(replyToId)} lineCount={1} style={styles.fill} />
          <IconButton
            icon="close"
            label={t('club.composer.cancelReply')}
            onPress={() => form.setValue('replyToId', null)}
          />
        </View>
      )}
      {anonymous && (
        <View style={styles.row}>
          <Icon name="incognito" size={18} tone="muted" />
          <AppText variant="caption" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.header} style={styles.fill}>
            {t('club.composer.anonymous')}
          </AppText>
        </View>
      )}
      <View style={[styles.row, styles.inputRow]}>
        <View style={styles.fill}>
          <TextField
            bare
            multiline
            control={form.control}
            name="body"
            label={t('club.composer.label')}
            placeholder={t('club.composer.label')}
            limit={POST_BODY_MAX}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          fill="primary"
          tone="onPrimary"
          label={t('club.composer.send')}
          disabled={body.trim() === ''}
          onPress={handleSubmit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  inputRow: { alignItems: 'flex-end' },
  fill: { flex: 1 },
  input: { minHeight: TOUCH_SIZE, maxHeight: 132 },
});
