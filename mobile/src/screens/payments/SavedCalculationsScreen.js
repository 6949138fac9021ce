import { hasNewerRules } from '@botam/domain';
import { useTranslation } from 'react-i18next';
import List from '../../components/List.js';
import SavedCalculationCard from '../../components/payments/SavedCalculationCard.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import { useCore } from '../../context/CoreContext.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useSavedCalculations } from '../../hooks/useSavedCalculations.js';

export default function SavedCalculationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { sync } = useCore();
  const calculations = useSavedCalculations();
  const ruleSets = useLibrary('rule-sets');

  // `pop` returns to a calculator that is already in the stack, so that one form edits the draft.
  const openCalculator = () => navigation.navigate('Calculator', undefined, { pop: true });

  return (
    <Screen title={t('profile.calculations')} scroll={false}>
      <List
        data={calculations}
        onRefresh={sync}
        renderItem={({ item }) => (
          <SavedCalculationCard
            calculation={item}
            isOutdated={hasNewerRules(item.result, ruleSets)}
            onPress={() => navigation.navigate('SavedCalculation', { id: item.id })}
          />
        )}
        empty={
          <Placeholder
            icon="cash-multiple"
            tone="amber"
            title={t('payments.saved.emptyTitle')}
            text={t('payments.saved.emptyText')}
          />
        }
        action={{ icon: 'plus', label: t('payments.saved.add'), onPress: openCalculator }}
      />
    </Screen>
  );
}
