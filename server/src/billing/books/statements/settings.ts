import {z} from 'zod';
import type {SettingsOf} from '../../../platform/settings';

export const statementSettings = {
  STATEMENT_NOTICES: z
    .string()
    .default('')
    .transform(text => text.split(/\n|\|/).flatMap(notice => notice.trim() || [])),
};

declare module '../../../platform/settings' {
  interface Settings extends SettingsOf<typeof statementSettings> {}
}
