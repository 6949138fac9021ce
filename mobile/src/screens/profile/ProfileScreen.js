import BanNote from '../../components/moderation/BanNote.js';
import AccountCard from '../../components/profile/AccountCard.js';
import BabiesCard from '../../components/profile/BabiesCard.js';
import HelpCard from '../../components/profile/HelpCard.js';
import MineCard from '../../components/profile/MineCard.js';
import SettingsCard from '../../components/profile/SettingsCard.js';
import StageCard from '../../components/profile/StageCard.js';
import Screen from '../../components/Screen.js';
import SyncNote from '../../components/SyncNote.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';

export default function ProfileScreen() {
  const { t } = useLocale();
  const stage = useStage();

  return (
    <Screen title={t('profile.title')}>
      <StageCard stage={stage} />
      <BabiesCard stage={stage} />
      <SyncNote />
      <BanNote />
      <SettingsCard />
      <MineCard stage={stage} />
      <HelpCard />
      <AccountCard />
    </Screen>
  );
}
