import { POST_BODY_MAX, QUESTION_TITLE_MAX, QUESTION_TOPICS, questionFormSchema } from '@botam/domain';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ChipField from '../../components/ChipField.js';
import { getClubName } from '../../components/club/labels.js';
import BanNote from '../../components/moderation/BanNote.js';
import Note from '../../components/Note.js';
import Screen from '../../components/Screen.js';
import TextField from '../../components/TextField.js';
import ToggleRow from '../../components/ToggleRow.js';
import { TOUCH_SIZE } from '../../constants/theme.js';
import { useCreatePost } from '../../hooks/useCreatePost.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMemberships } from '../../hooks/useMemberships.js';
import { useProfile } from '../../hooks/useRecords.js';

const EMPTY_QUESTION = { title: '', body: '', topic: 'other', anonymous: false };

export default function AskScreen({ navigation, route }) {
  const initialClubId = route.params.clubId;
  const locale = useLocale();
  const { t } = locale;
  const { banned } = useProfile();
  const { clubs } = useMemberships();
  const { form, dropDraft } = useDraftForm(`question:${initialClubId ?? 'all'}`, questionFormSchema, {
    ...EMPTY_QUESTION,
    clubId: initialClubId,
  });
  const { control } = form;
  const clubId = useWatch({ control, name: 'clubId' });
  const { field: anonymous } = useController({ control, name: 'anonymous' });

  // The button stays on screen during the transition to the thread, where a second tap would post again.
  const [isQueued, setIsQueued] = useState(false);
  const createQuestion = useCreatePost('question', (id) => {
    setIsQueued(true);
    dropDraft();
    navigation.replace('Thread', { id });
  });
  const handleSubmit = form.handleSubmit((values) =>
    createQuestion({ ...values, excerpt: values.body, isOwn: true, answerCount: 0 }),
  );

  // A restored draft may name a club that the user has since left.
  const clubIds = [...new Set([...clubs.map(({ id }) => id), clubId])].filter(Boolean);
  const submitLabel = t(anonymous.value ? 'club.ask.submitAnonymously' : 'club.ask.submit');

  return (
    <Screen
      title={t('club.ask.title')}
      footer={banned ? <BanNote /> : <Button label={submitLabel} disabled={isQueued} onPress={handleSubmit} />}
    >
      <Note
        icon="medical-bag"
        tone="green"
        text={t('club.ask.medicalNote')}
        action={t('club.whenToCall')}
        onPress={() => navigation.navigate('WhenToCall')}
      />
      <Card>
        <TextField
          multiline
          control={control}
          name="title"
          label={t('club.ask.titleLabel')}
          placeholder={t('club.ask.titlePlaceholder')}
          limit={QUESTION_TITLE_MAX}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
          style={styles.titleInput}
        />
        <TextField
          multiline
          control={control}
          name="body"
          label={t('club.ask.bodyLabel')}
          placeholder={t('common.optional')}
          limit={POST_BODY_MAX}
          style={styles.bodyInput}
        />
        <ToggleRow
          title={t('club.ask.anonymous')}
          subtitle={t('club.ask.anonymousHint')}
          checked={anonymous.value}
          onChange={anonymous.onChange}
        />
      </Card>
      <Card>
        <ChipField
          control={control}
          name="topic"
          label={t('club.ask.topic')}
          options={QUESTION_TOPICS.map((value) => ({ value, label: t(`club.topics.${value}`) }))}
        />
        <ChipField
          control={control}
          name="clubId"
          label={t('club.ask.audience')}
          hint={clubId && t('club.ask.clubHint')}
          options={[
            { value: null, label: t('club.ask.everyone') },
            ...clubIds.map((value) => ({ value, label: getClubName(value, locale) })),
          ]}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleInput: { minHeight: TOUCH_SIZE, fontSize: 18 },
  bodyInput: { minHeight: 96 },
});
