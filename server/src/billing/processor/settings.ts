import {z} from 'zod';
import {requiredSetting, type SettingsOf, webAddressSetting} from '../../platform/settings';

export const processorSettings = {
  PAYMENTS_URL: webAddressSetting,
  PAYMENTS_API_KEY: requiredSetting,
  PAYMENTS_WEBHOOK_KEY: requiredSetting,
  PAYMENTS_PROFILE_ID: z.string().optional(),
  NOTES_DIR: z.string().default('unsent-notes'),
};

declare module '../../platform/settings' {
  interface Settings extends SettingsOf<typeof processorSettings> {}
}
