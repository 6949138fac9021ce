import { pregnancyStage, startPregnancy, startWithBirth } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { useCore } from '../context/CoreContext.js';
import { useAccount } from './useAccount.js';
import { useAttempt } from './useAttempt.js';

export const STAGE_DRAFTS = { pregnant: 'new-pregnancy', born: 'new-birth' };

/** Returns `finishStage(changes)`, which stores a new stage, completes onboarding and asks to allow weekly reminders. */
export function useFinishStage() {
  const { device, reminders, reportFault } = useCore();
  const { records, drafts } = useAccount();
  const attempt = useAttempt();

  return (changes) =>
    attempt(async () => {
      await records.change(changes);
      await drafts.save({ [STAGE_DRAFTS.pregnant]: undefined, [STAGE_DRAFTS.born]: undefined });
      await device.save({ onboarded: true, awaitedDueDate: null });
      reminders.askPermissionOnce().catch(reportFault);
    });
}

/** Takes her on from the stage question. During onboarding nothing is stored until she has chosen a district too. */
export function useStartStage() {
  const { device, services } = useCore();
  const navigation = useNavigation();
  const finish = useFinishStage();

  async function goOn(changes) {
    if (!device.getState().onboarded) navigation.navigate('FirstDistrict', { changes });
    else if (await finish(changes)) navigation.popToTop();
  }

  return {
    startPregnant({ dueDate }, today) {
      if (pregnancyStage(dueDate, today).kind === 'early') return navigation.navigate('TooEarly', { dueDate });
      return goOn([startPregnancy(services.newId(), dueDate, services.clock.now())]);
    },

    startBorn: (birth) => goOn(startWithBirth(services.newId(), birth, services.clock.now())),
  };
}
