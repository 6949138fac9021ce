import { week30Date } from '@botam/domain';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Note from '../../components/Note.js';
import PermissionNote from '../../components/PermissionNote.js';
import Screen from '../../components/Screen.js';
import Week30Message from '../../components/stage/Week30Message.js';
import { useCore } from '../../context/CoreContext.js';
import { useDevice, usePushPermission } from '../../hooks/useAccount.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function TooEarlyScreen({ navigation, route }) {
  const { dueDate } = route.params;
  const { t, format } = useLocale();
  const { device, reminders } = useCore();
  const attempt = useAttempt();
  const permission = usePushPermission();
  const requested = useDevice(({ awaitedDueDate }) => awaitedDueDate === dueDate);

  const requestReminder = () =>
    attempt(() => reminders.askPermission().then(() => device.save({ awaitedDueDate: dueDate })));
  const openApp = () =>
    device.getState().onboarded ? navigation.popToTop() : attempt(() => device.save({ onboarded: true }));

  return (
    <Screen
      footer={
        <>
          {!requested && <Button icon="bell-outline" label={t('tooEarly.remind')} onPress={requestReminder} />}
          <Button kind={requested ? 'filled' : 'plain'} label={t('tooEarly.browse')} onPress={openApp} />
        </>
      }
    >
      <Card>
        <Week30Message dueDate={dueDate} headingLevel={1} />
        {requested && permission === 'granted' && (
          <Note
            icon="bell-check"
            tone="green"
            text={t('tooEarly.willRemind', { date: format.date(week30Date(dueDate)) })}
          />
        )}
        {requested && <PermissionNote />}
      </Card>
    </Screen>
  );
}
