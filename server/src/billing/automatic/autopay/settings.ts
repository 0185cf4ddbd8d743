import {z} from 'zod';
import type {SettingsOf} from '../../../platform/settings';

export const autopaySettings = {
  AUTOPAY: z.enum(['on', 'off'], 'must be on or off').optional(),
};

declare module '../../../platform/settings' {
  interface Settings extends SettingsOf<typeof autopaySettings> {}
}
