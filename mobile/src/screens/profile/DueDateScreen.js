import { patchDifferences, pregnancyForm, toTypedDate } from '@botam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button.js';
import Screen from '../../components/Screen.js';
import PregnancyFields from '../../components/stage/PregnancyFields.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange } from '../../hooks/useRecords.js';
import { useStage } from '../../hooks/useStage.js';
import { useToday } from '../../hooks/useToday.js';

export default function DueDateScreen({ navigation }) {
  const { t } = useLocale();
  const { pregnancy, dueDate } = useStage();
  const change = useChange();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(pregnancyForm(useToday(), dueDate)),
    defaultValues: { dueDate: dueDate ? toTypedDate(dueDate) : '' },
  });

  const save = handleSubmit(async (fields) => {
    if (await change(patchDifferences('pregnancies', pregnancy, fields))) navigation.goBack();
  });

  return (
    <Screen title={t('profile.correctDates')} footer={<Button label={t('common.save')} onPress={save} />}>
      <PregnancyFields control={control} />
    </Screen>
  );
}
