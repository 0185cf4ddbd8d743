import {z} from 'zod';
import {isRoutingNumber} from '#common/bank';
import {type Environment, readSettings, type SettingsOf} from '../../platform/settings';

const oneOfFour = z.string('is missing: bank payments need all four BANK_ settings');

export const bankSettingsSchema = z.object({
  BANK_ROUTING_NUMBER: oneOfFour.refine(isRoutingNumber, 'must be a 9-digit routing number'),
  BANK_NAME: oneOfFour,
  BANK_COMPANY_ID: oneOfFour.regex(/^[ -~]{10}$/, 'must be 10 characters'),
  BANK_DATA_KEY: oneOfFour.regex(/^[\da-f]{64}$/i, 'must be 64 hex digits'),
});
export type BankSettings = z.infer<typeof bankSettingsSchema>;

export const optionalBankSettings = bankSettingsSchema.partial().shape;

/** All four, or null for none. Given only some, it names the rest. */
export function offeredBank(settings: Partial<BankSettings>): BankSettings | null {
  const given: Environment = z.object(optionalBankSettings).parse(settings);
  return Object.keys(given).length > 0 ? readSettings(bankSettingsSchema, given) : null;
}

declare module '../../platform/settings' {
  interface Settings extends SettingsOf<typeof optionalBankSettings> {}
}

declare module '../../platform/services' {
  interface Services {
    /** Null while bank payments are not offered. */
    bank: BankSettings | null;
  }
}
