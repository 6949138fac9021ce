import DistrictPicker from '../../components/DistrictPicker.js';
import Screen from '../../components/Screen.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMemberships } from '../../hooks/useMemberships.js';

export default function JoinDistrictScreen({ navigation }) {
  const { t } = useLocale();
  const { joinClub } = useMemberships();

  async function handleSelect(districtId) {
    if (await joinClub(districtId)) navigation.goBack();
  }

  return (
    <Screen title={t('club.clubs.findDistrict')}>
      <DistrictPicker value={null} onChange={handleSelect} />
    </Screen>
  );
}
