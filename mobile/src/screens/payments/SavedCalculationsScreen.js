import { hasNewerRules } from '@botam/domain';
import Button from '../../components/Button.js';
import SavedCalculationCard from '../../components/payments/SavedCalculationCard.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import { useCore } from '../../context/CoreContext.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSavedCalculations } from '../../hooks/useSavedCalculations.js';

export default function SavedCalculationsScreen({ navigation }) {
  const { t } = useLocale();
  const { sync } = useCore();
  const calculations = useSavedCalculations();
  const ruleSets = useLibrary('rule-sets');

  // `pop` returns to a calculator that is already in the stack, so that one form edits the draft.
  const openCalculator = () => navigation.navigate('Calculator', undefined, { pop: true });

  return (
    <Screen
      title={t('profile.calculations')}
      onRefresh={sync}
      footer={<Button icon="plus" label={t('payments.saved.add')} onPress={openCalculator} />}
    >
      {calculations.length === 0 && (
        <Placeholder
          icon="cash-multiple"
          tone="amber"
          title={t('payments.saved.emptyTitle')}
          text={t('payments.saved.emptyText')}
        />
      )}
      {calculations.map((calculation) => (
        <SavedCalculationCard
          key={calculation.id}
          calculation={calculation}
          isOutdated={hasNewerRules(calculation.result, ruleSets)}
          onPress={() => navigation.navigate('SavedCalculation', { id: calculation.id })}
        />
      ))}
    </Screen>
  );
}
