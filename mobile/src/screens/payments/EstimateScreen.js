import { estimatePayments, omitChildPayments } from '@botam/domain';
import { useMemo } from 'react';
import IconButton from '../../components/IconButton.js';
import EstimateView from '../../components/payments/EstimateView.js';
import SaveCalculationButton from '../../components/payments/SaveCalculationButton.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useShareEstimate } from '../../hooks/useShareEstimate.js';
import { useStage } from '../../hooks/useStage.js';

export default function EstimateScreen({ navigation, route }) {
  const { t } = useLocale();
  const { shareEstimate, isSharing } = useShareEstimate();
  const ruleSets = useLibrary('rule-sets');
  const isEnded = useStage().kind === 'ended';
  const { inputs } = route.params;

  const calculation = useMemo(() => {
    const result = estimatePayments(inputs, ruleSets);
    return { inputs, result: isEnded ? omitChildPayments(result) : result };
  }, [inputs, ruleSets, isEnded]);

  const { payments, missingYear } = calculation.result;
  if (payments.length === 0) {
    const reason = missingYear === null ? 'notInsured' : 'noRules';
    return (
      <Screen title={t('payments.resultTitle')}>
        <Placeholder
          icon="information-outline"
          tone="amber"
          title={t(`payments.empty.${reason}.title`, { year: missingYear })}
          text={t(`payments.empty.${reason}.text`)}
          action={{ label: t('payments.editInputs'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('payments.resultTitle')}
      actions={
        <IconButton
          icon="export-variant"
          label={t('payments.share')}
          busy={isSharing}
          onPress={() => shareEstimate(calculation)}
        />
      }
      footer={!isEnded && <SaveCalculationButton calculation={calculation} />}
    >
      <EstimateView calculation={calculation} />
    </Screen>
  );
}
