import { patchProfile, week30Date } from '@botam/domain';
import { useState } from 'react';
import Card from '../../components/Card.js';
import PermissionNote from '../../components/PermissionNote.js';
import Screen from '../../components/Screen.js';
import ToggleRow from '../../components/ToggleRow.js';
import { useCore } from '../../context/CoreContext.js';
import { useDevice } from '../../hooks/useAccount.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange, useProfile } from '../../hooks/useRecords.js';
import { useStage } from '../../hooks/useStage.js';
import { useToday } from '../../hooks/useToday.js';

const SWITCHES = [
  { setting: 'notifyWeek', icon: 'calendar-heart', tone: 'rose', isAboutBaby: true },
  { setting: 'notifyVaccines', icon: 'needle', tone: 'primary', isAboutBaby: true },
  { setting: 'notifyPayments', icon: 'cash-multiple', tone: 'amber' },
  { setting: 'notifyClub', icon: 'forum', tone: 'green' },
];

export default function NotificationsScreen() {
  const { t, format } = useLocale();
  const { device, reminders } = useCore();
  const profile = useProfile();
  const today = useToday();
  const isEnded = useStage().kind === 'ended';
  const change = useChange();
  const attempt = useAttempt();
  const awaitedDueDate = useDevice((state) => state.awaitedDueDate);
  // Turning the switch off clears `awaitedDueDate`, so the screen keeps the initial value to turn it on again.
  const [initialDueDate] = useState(awaitedDueDate);

  async function handleWeek30Change(isEnabled) {
    const isSaved = await attempt(() => device.save({ awaitedDueDate: isEnabled ? initialDueDate : null }));
    if (isSaved && isEnabled) await attempt(reminders.askPermission);
  }

  async function handleSettingChange(setting, isEnabled) {
    const isSaved = await change(patchProfile({ [setting]: isEnabled }));
    if (isSaved && isEnabled) await attempt(reminders.askPermission);
  }

  return (
    <Screen title={t('profile.notifications')}>
      <PermissionNote />
      <Card rows>
        {initialDueDate && week30Date(initialDueDate) >= today && (
          <ToggleRow
            icon="bell"
            title={t('tooEarly.remind')}
            subtitle={format.date(week30Date(initialDueDate))}
            checked={awaitedDueDate !== null}
            onChange={handleWeek30Change}
          />
        )}
        {SWITCHES.filter(({ isAboutBaby }) => !(isEnded && isAboutBaby)).map(({ setting, icon, tone }) => (
          <ToggleRow
            key={setting}
            icon={icon}
            tone={tone}
            title={t(`notifications.${setting}`)}
            subtitle={t(`notifications.${setting}Hint`)}
            checked={profile[setting]}
            onChange={(isEnabled) => handleSettingChange(setting, isEnabled)}
          />
        ))}
      </Card>
    </Screen>
  );
}
