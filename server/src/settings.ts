import {z} from 'zod';
import {snmpSettings} from './equipment/settings';

export const requiredSetting = z.string('is missing');
const secret = requiredSetting.min(16, 'must be at least 16 characters');
const address = (protocol: RegExp, example: string) =>
  requiredSetting
    .pipe(z.url({protocol, error: `must be an address such as ${example}`}))
    .transform(url => url.replace(/\/+$/, ''));

export const webAddressSetting = address(/^https?$/, 'https://host.example');
export const portSetting = z.coerce
  .number('must be a port number')
  .int('must be a port number')
  .min(0, 'must be a port number')
  .max(65_535, 'must be a port number');

/** All that a command needs to open the database. */
export const storageSettingsSchema = z.object({
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: address(/^(mysql|mariadb)$/, 'mysql://user:password@host/database').optional(),
});
export type StorageSettings = z.infer<typeof storageSettingsSchema>;

export const settingsSchema = storageSettingsSchema.extend({
  PORT: portSetting.default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddressSetting.optional(),
  TOKEN_SECRET: secret,
  ADMIN_TOKEN: secret,
  AGENT_TOKEN: secret.optional(),
  EDITOR_TOKEN: secret.optional(),
  METRICS_TOKEN: secret.optional(),
  PAYMENTS_URL: webAddressSetting,
  PAYMENTS_API_KEY: requiredSetting,
  PAYMENTS_WEBHOOK_KEY: requiredSetting,
  PAYMENTS_PROFILE_ID: z.string().optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.email('must be an email address').optional(),
  STATEMENT_NOTICES: z
    .string()
    .default('')
    .transform(text => text.split(/\n|\|/).flatMap(notice => notice.trim() || [])),
  AUTOPAY: z.enum(['on', 'off'], 'must be on or off').optional(),
  ...snmpSettings,
  TRUSTED_PROXIES: z.coerce.number('must be a count').int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** `PUBLIC_URL` defaults to the address that the server ends up listening on. */
export type Settings = z.infer<typeof settingsSchema> & {PUBLIC_URL: string};

export type Environment = Record<string, string | undefined>;

/** A fault that the person running a command can mend; it is printed without a stack. */
export class UsageError extends Error {}

export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const faults = result.error.issues.map(issue => `  ${issue.path.join('.')} ${issue.message}`);
    throw new UsageError(`These settings need attention:\n${faults.join('\n')}`);
  }
  return result.data;
}
