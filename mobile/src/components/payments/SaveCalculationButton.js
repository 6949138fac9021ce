import { isSameCalculation, saveCalculation } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../context/CoreContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange } from '../../hooks/useRecords.js';
import { useSavedCalculations } from '../../hooks/useSavedCalculations.js';
import Button from '../Button.js';

/** Saves `calculation`. When an equal one is already saved, it opens the saved list instead. */
export default function SaveCalculationButton({ calculation }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { clock, newId } = useServices();
  const { isGuest } = useAccount();
  const change = useChange();
  const isSaved = useSavedCalculations().some((saved) => isSameCalculation(saved, calculation));

  async function handleSave() {
    if (await change(saveCalculation(newId(), calculation, clock.now()))) {
      AccessibilityInfo.announceForAccessibility(t('common.saved'));
    }
  }

  if (isSaved) {
    return (
      <Button
        kind="tonal"
        icon="check"
        label={t('payments.saved.open')}
        onPress={() => navigate('SavedCalculations')}
      />
    );
  }
  return <Button label={t(isGuest ? 'payments.saveOnPhone' : 'payments.saveToProfile')} onPress={handleSave} />;
}
