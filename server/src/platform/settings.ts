import {z} from 'zod';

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
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.email('must be an email address').optional(),
  TRUSTED_PROXIES: z.coerce.number('must be a count').int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** `PUBLIC_URL` defaults to the address that the server ends up listening on. */
export interface Settings extends z.infer<typeof settingsSchema> {
  PUBLIC_URL: string;
}

/** The values of a feature's own settings, which it adds to `Settings`. */
export type SettingsOf<Shape extends z.ZodRawShape> = z.infer<z.ZodObject<Shape>>;

export type Environment = Record<string, string | undefined>;

/** A fault that the person running a command can mend; it is printed without a stack. */
export class OperatorError extends Error {}

export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const faults = result.error.issues.map(issue => `  ${issue.path.join('.')} ${issue.message}`);
    throw new OperatorError(`These settings need attention:\n${faults.join('\n')}`);
  }
  return result.data;
}
