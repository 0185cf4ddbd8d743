import BackgroundFetch from 'react-native-background-fetch';
import {reportError} from './crashReports';

const SCHEDULE = {
  // In minutes, and the least that either system allows.
  minimumFetchInterval: 15,
  // The rest is for Android, which can also wake an app that has been closed.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

let errand = async () => {};

const finish = (taskId: string) => BackgroundFetch.finish(taskId);

async function run(taskId: string): Promise<void> {
  await errand().catch(reportError);
  finish(taskId);
}

/** The system wakes the app now and then, at times of its own choosing. */
export const wakeUps = {
  /** For the app's entry file, since Android may start that with no screen. */
  handleWith(work: () => Promise<void>): void {
    errand = work;
    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? finish(taskId) : run(taskId),
    );
  },
  async start(): Promise<void> {
    // iOS refuses while Background App Refresh is turned off, which is the subscriber's choice.
    await BackgroundFetch.configure(SCHEDULE, run, finish).catch(() => {});
  },
  async stop(): Promise<void> {
    await BackgroundFetch.stop();
  },
};
