import {api} from '../../../api/client';
import {resumeSession, signedInUser} from '../../../api/session';
import {storageOf} from '../../../api/storage';
import {ApiError} from '../../../device/errors';
import {deliver, inTurn, stopDelivering} from './delivery';

/** Runs when the system wakes the app, and loads no screen. */
export async function checkInbox(): Promise<void> {
  await resumeSession();
  const userId = signedInUser();
  if (!userId) {
    return;
  }
  try {
    const remindersLoadedAt = Date.now();
    const [{items}, prefs, {items: reminders}] = await Promise.all([
      api('GET /v1/notifications', {query: {}}),
      api('GET /v1/notification-prefs'),
      api('GET /v1/reminders'),
    ]);
    await inTurn(async () => {
      if (signedInUser() === userId) {
        await deliver(storageOf(userId), {items, prefs, reminders, remindersLoadedAt});
      }
    });
  } catch (error) {
    if (!signedInUser()) {
      await stopDelivering();
    } else if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}
