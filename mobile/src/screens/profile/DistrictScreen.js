import { patchProfile } from '@botam/domain';
import DistrictPicker from '../../components/DistrictPicker.js';
import Screen from '../../components/Screen.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange, useProfile } from '../../hooks/useRecords.js';

export default function DistrictScreen({ navigation }) {
  const { t } = useLocale();
  const profile = useProfile();
  const change = useChange();

  async function choose(districtId) {
    if (await change(patchProfile({ districtId }))) navigation.goBack();
  }

  return (
    <Screen title={t('district.pickTitle')}>
      <DistrictPicker value={profile.districtId} onChange={choose} />
    </Screen>
  );
}
