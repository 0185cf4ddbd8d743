import {z} from 'zod';
import {createHyperswitch} from '../billing/processor/hyperswitch';
import {processorSettings} from '../billing/processor/settings';
import {createLog} from '../platform/log';
import {readSettings} from '../platform/settings';

// No command reads a webhook, so its key is not asked for.
const settingsSchema = z.object(processorSettings).omit({PAYMENTS_WEBHOOK_KEY: true});

/** What a command adds to its storage in order to call the processor. */
export function connectProcessor() {
  const settings = readSettings(settingsSchema, process.env);
  return {
    processor: createHyperswitch({...settings, PAYMENTS_WEBHOOK_KEY: ''}),
    notesFolder: settings.NOTES_DIR,
    log: createLog('warn', process.stderr),
  };
}
