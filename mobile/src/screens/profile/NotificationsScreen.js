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

const SWITCHES = [
  { setting: 'notifyWeek', icon: 'calendar-heart', tone: 'rose', aboutBaby: true },
  { setting: 'notifyVaccines', icon: 'needle', tone: 'primary', aboutBaby: true },
  { setting: 'notifyPayments', icon: 'cash-multiple', tone: 'amber' },
  { setting: 'notifyClub', icon: 'forum', tone: 'green' },
];

export default function NotificationsScreen() {
  const { t, format } = useLocale();
  const { device } = useCore();
  const profile = useProfile();
  const ended = useStage().kind === 'ended';
  const change = useChange();
  const attempt = useAttempt();
  const awaited = useDevice(({ awaitedDueDate }) => awaitedDueDate);
  // Switching it off forgets the date, so the screen keeps it for as long as she may switch it back.
  const [dueDate] = useState(awaited);

  return (
    <Screen title={t('profile.notifications')}>
      <PermissionNote />
      <Card rows>
        {dueDate && (
          <ToggleRow
            icon="bell"
            title={t('tooEarly.remind')}
            subtitle={format.date(week30Date(dueDate))}
            checked={awaited !== null}
            onChange={(on) => attempt(() => device.save({ awaitedDueDate: on ? dueDate : null }))}
          />
        )}
        {SWITCHES.filter(({ aboutBaby }) => !(ended && aboutBaby)).map(({ setting, icon, tone }) => (
          <ToggleRow
            key={setting}
            icon={icon}
            tone={tone}
            title={t(`notifications.${setting}`)}
            subtitle={t(`notifications.${setting}Hint`)}
            checked={profile[setting]}
            onChange={(on) => change(patchProfile({ [setting]: on }))}
          />
        ))}
      </Card>
    </Screen>
  );
}
