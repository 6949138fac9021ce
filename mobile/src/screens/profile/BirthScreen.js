import { birthForm, saveBirth, toTypedDate } from '@botam/domain';
import Button from '../../components/Button.js';
import Screen from '../../components/Screen.js';
import BirthFields, { NEW_BABY } from '../../components/stage/BirthFields.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange } from '../../hooks/useRecords.js';
import { useStage } from '../../hooks/useStage.js';
import { useToday } from '../../hooks/useToday.js';

/** Enters the birth, or corrects it. */
export default function BirthScreen({ navigation }) {
  const { t } = useLocale();
  const stage = useStage();
  const today = useToday();
  const change = useChange();

  const correcting = stage.kind === 'baby';
  const babies = correcting ? stage.babies.map(({ name, sex }) => ({ name, sex })) : [NEW_BABY];
  // Babies are saved by index, so a draft must not outlive the hiding or removal of one.
  const draftKey = ['birth', stage.pregnancy?.id, ...stage.babies.map(({ id }) => id)].join(':');
  const { form, dropDraft } = useDraftForm(draftKey, birthForm(today, stage.birthDate), {
    birthDate: toTypedDate(stage.birthDate ?? today),
    dueDate: stage.dueDate ? toTypedDate(stage.dueDate) : '',
    babies,
  });

  const save = form.handleSubmit(async (birth) => {
    if (!(await change(saveBirth(stage, birth)))) return;
    dropDraft();
    navigation.goBack();
  });

  return (
    <Screen
      title={t(correcting ? 'profile.editBirth' : 'profile.enterBirth')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <BirthFields control={form.control} kept={babies.length} />
    </Screen>
  );
}
