// Sessions that this phone has signed out of, kept until the server has heard. Only their IDs
// are stored, which can end a session but not use it.
import {reportError} from '../device/crashReports';
import {deviceStorage} from './storage';
import {send} from './transport';

const KEY = 'abandonedSessions';

const readIds = async () => (await deviceStorage.read<string[]>(KEY)) ?? [];

let lastEdit = Promise.resolve();
const editIds = (edit: (ids: string[]) => string[]) =>
  (lastEdit = lastEdit
    .then(async () => deviceStorage.write(KEY, edit(await readIds())))
    .catch(reportError));

export const abandonSession = (sessionId: string) => editIds(ids => [...ids, sessionId]);

export async function endAbandonedSessions(): Promise<void> {
  try {
    for (const sessionId of await readIds()) {
      await send('POST /v1/sessions/revoke', {body: {sessionId}});
      await editIds(ids => ids.filter(id => id !== sessionId));
    }
  } catch {
    // They are tried again when the network returns, at sign-in and at the next start.
  }
}
