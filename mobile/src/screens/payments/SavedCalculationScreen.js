import { hasNewerRules, putRecord, removeRecord, todayInAlmaty } from '@botam/domain';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import Note from '../../components/Note.js';
import EstimateView from '../../components/payments/EstimateView.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange } from '../../hooks/useRecords.js';
import { useSavedCalculations } from '../../hooks/useSavedCalculations.js';
import { useShareEstimate } from '../../hooks/useShareEstimate.js';

export default function SavedCalculationScreen({ navigation, route }) {
  const { t, format } = useLocale();
  const { toast } = useFeedback();
  const { shareEstimate, isSharing } = useShareEstimate();
  const change = useChange();
  const ruleSets = useLibrary('rule-sets');
  const calculation = useSavedCalculations().find(({ id }) => id === route.params.id);

  if (!calculation) {
    return (
      <Screen title={t('payments.resultTitle')}>
        <Placeholder
          icon="cash-multiple"
          tone="amber"
          text={t('errors.not_found')}
          action={{ label: t('payments.saved.add'), onPress: () => navigation.popTo('Calculator') }}
        />
      </Screen>
    );
  }

  async function handleDelete() {
    const { id, ...fields } = calculation;
    navigation.goBack();
    if (await change(removeRecord('calculations', id))) {
      toast(t('payments.saved.deleted'), { onUndo: () => change(putRecord('calculations', id, fields)) });
    }
  }

  return (
    <Screen
      title={t('payments.resultTitle')}
      subtitle={t('payments.saved.date', { date: format.date(todayInAlmaty(new Date(calculation.createdAt))) })}
      actions={<IconButton icon="trash-can-outline" label={t('payments.saved.delete')} onPress={handleDelete} />}
      footer={
        <Button
          icon="export-variant"
          label={t('payments.share')}
          busy={isSharing}
          onPress={() => shareEstimate(calculation)}
        />
      }
    >
      {hasNewerRules(calculation.result, ruleSets) && (
        <Note
          icon="update"
          text={t('payments.saved.outdated')}
          action={t('payments.saved.recalculate')}
          onPress={() => navigation.navigate('Estimate', { inputs: calculation.inputs })}
        />
      )}
      <EstimateView calculation={calculation} />
    </Screen>
  );
}
