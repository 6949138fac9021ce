import { Refusal } from '@botam/domain';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { runNoticeCheck } from '../src/services/noticeCheck.js';

const TASK_NAME = 'check-notices';
// The shortest interval that the library accepts. The OS treats it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope: TaskManager unregisters a task that is undefined when the OS starts it. */
export function checkNoticesInBackground(services) {
  defineTask(TASK_NAME, async () => {
    try {
      await runNoticeCheck(services, Platform.OS);
      return BackgroundTaskResult.Success;
    } catch (error) {
      if (!(error instanceof Refusal)) services.crashReports.record(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(services.crashReports.record);
}
