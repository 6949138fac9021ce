import { patchProfile } from '@botam/domain';
import DistrictPicker from '../../components/DistrictPicker.js';
import StepScreen from '../../components/StepScreen.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useFinishStage } from '../../hooks/useStartStage.js';

export default function FirstDistrictScreen({ route }) {
  const { t } = useLocale();
  const finish = useFinishStage();

  return (
    <StepScreen step={4} title={t('district.title')} lead={t('district.lead')}>
      <DistrictPicker onChange={(districtId) => finish([...route.params.changes, patchProfile({ districtId })])} />
    </StepScreen>
  );
}
