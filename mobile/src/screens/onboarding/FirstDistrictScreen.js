import { patchProfile } from '@botam/domain';
import { useTranslation } from 'react-i18next';
import DistrictPicker from '../../components/DistrictPicker.js';
import StepScreen from '../../components/StepScreen.js';
import { useFinishStage } from '../../hooks/useStartStage.js';

export default function FirstDistrictScreen({ route }) {
  const { t } = useTranslation();
  const finish = useFinishStage();

  return (
    <StepScreen step={4} title={t('district.title')} lead={t('district.lead')}>
      <DistrictPicker onChange={(districtId) => finish([...route.params.changes, patchProfile({ districtId })])} />
    </StepScreen>
  );
}
