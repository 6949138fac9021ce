import { birthForm, pregnancyForm, toTypedDate } from '@botam/domain';
import { useState } from 'react';
import Button from '../../components/Button.js';
import ChoiceCards from '../../components/ChoiceCards.js';
import BirthFields, { NEW_BABY } from '../../components/stage/BirthFields.js';
import PregnancyFields from '../../components/stage/PregnancyFields.js';
import StepScreen from '../../components/StepScreen.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useDevice } from '../../hooks/useAccount.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { STAGE_DRAFTS, useStartStage } from '../../hooks/useStartStage.js';
import { useToday } from '../../hooks/useToday.js';

export default function StageScreen() {
  const { t } = useLocale();
  const { confirm } = useFeedback();
  const { startPregnant, startBorn } = useStartStage();
  const today = useToday();
  const awaited = useDevice(({ awaitedDueDate }) => awaitedDueDate);

  const { form: pregnancy } = useDraftForm(STAGE_DRAFTS.pregnant, pregnancyForm(today), {
    dueDate: awaited ? toTypedDate(awaited) : '',
  });
  const { form: birth } = useDraftForm(STAGE_DRAFTS.born, birthForm(today), {
    birthDate: '',
    dueDate: '',
    babies: [NEW_BABY],
  });
  const [born, setBorn] = useState(() => birth.getValues('birthDate') !== '');

  async function submitPregnancy(values) {
    const isBorn =
      values.dueDate < today &&
      (await confirm({
        title: t('stage.overdueTitle'),
        text: t('stage.overdueText'),
        yes: t('stage.overdueBorn'),
        no: t('stage.overdueNotYet'),
      }));

    if (isBorn === false) await startPregnant(values, today);
    if (isBorn) {
      birth.setValue('dueDate', toTypedDate(values.dueDate));
      setBorn(true);
    }
  }

  const submit = born ? birth.handleSubmit(startBorn) : pregnancy.handleSubmit(submitPregnancy);
  const options = [
    { value: false, label: t('stage.pregnant'), icon: 'human-pregnant' },
    { value: true, label: t('stage.born'), icon: 'baby-carriage' },
  ];

  return (
    <StepScreen
      step={3}
      title={t('stage.title')}
      lead={t('stage.lead')}
      footer={<Button label={t('common.next')} onPress={submit} />}
    >
      <ChoiceCards label={t('stage.title')} options={options} value={born} onChange={setBorn} />
      {born ? <BirthFields control={birth.control} /> : <PregnancyFields control={pregnancy.control} />}
    </StepScreen>
  );
}
