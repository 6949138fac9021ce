import { Keyboard } from 'react-native';
import Steppe from '../../components/art/Steppe.js';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import LibraryState from '../../components/LibraryState.js';
import BirthCard from '../../components/payments/BirthCard.js';
import IncomeCard from '../../components/payments/IncomeCard.js';
import MoreOptionsCard from '../../components/payments/MoreOptionsCard.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import { useCore } from '../../context/CoreContext.js';
import { useCalculatorForm } from '../../hooks/useCalculatorForm.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSavedCalculations } from '../../hooks/useSavedCalculations.js';
import { useStage } from '../../hooks/useStage.js';

export default function CalculatorScreen({ navigation }) {
  const { t } = useLocale();
  const { sync } = useCore();
  const stage = useStage();
  const hasRules = useLibrary('rule-sets').length > 0;
  const [latestCalculation] = useSavedCalculations();
  const form = useCalculatorForm(stage, latestCalculation?.inputs);

  const handleSubmit = form.handleSubmit((inputs) => {
    Keyboard.dismiss();
    navigation.navigate('Estimate', { inputs });
  });

  const savedButton = latestCalculation && (
    <IconButton
      icon="bookmark-multiple-outline"
      label={t('profile.calculations')}
      onPress={() => navigation.navigate('SavedCalculations')}
    />
  );

  if (!hasRules) {
    return (
      <Screen title={t('payments.title')} actions={savedButton}>
        <LibraryState kind="rule-sets" title={t('payments.rulesNotLoaded')} text={t('payments.rulesOffline')}>
          <Placeholder
            art={Steppe}
            title={t('payments.rulesNotLoaded')}
            text={t('payments.rulesUnavailable')}
            action={{ label: t('common.retry'), onPress: sync }}
          />
        </LibraryState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('payments.title')}
      actions={savedButton}
      footer={<Button label={t('payments.calculate')} onPress={handleSubmit} />}
    >
      <IncomeCard form={form} stage={stage} />
      <BirthCard control={form.control} stage={stage} />
      <MoreOptionsCard control={form.control} />
    </Screen>
  );
}
