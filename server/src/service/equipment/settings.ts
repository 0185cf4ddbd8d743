import ipaddr from 'ipaddr.js';
import {z} from 'zod';

export const snmpSettings = {
  SNMP_RANGES: z
    .string()
    .default('')
    .transform(text => text.split(',').flatMap(range => range.trim() || []))
    .refine(
      ranges => ranges.every(ipaddr.isValidCIDR),
      'must be ranges such as 10.20.0.0/16, joined by commas',
    ),
  SNMP_PORT: z.coerce.number().int().min(1).max(65_535).default(161),
  SNMP_COMMUNITY: z.string().optional(),
  SNMP_USER: z.string().optional(),
  SNMP_AUTH_KEY: z.string().min(8, 'must be at least 8 characters').optional(),
  SNMP_PRIV_KEY: z.string().min(8, 'must be at least 8 characters').optional(),
};
export type SnmpSettings = z.infer<z.ZodObject<typeof snmpSettings>>;

/** True when the operator has given credentials and a range that holds this address. */
export function mayManage(settings: SnmpSettings, address: string): boolean {
  const hasCredentials = settings.SNMP_COMMUNITY ?? (settings.SNMP_USER && settings.SNMP_AUTH_KEY);
  const parsed = ipaddr.parse(address);
  return (
    Boolean(hasCredentials) &&
    settings.SNMP_RANGES.map(range => ipaddr.parseCIDR(range)).some(
      range => range[0].kind() === parsed.kind() && parsed.match(range),
    )
  );
}

/** Where this server reaches the device itself. Null leaves it to the provider's systems. */
export const addressOf = (
  settings: SnmpSettings,
  {managementAddress}: {managementAddress: string | null},
) => (managementAddress && mayManage(settings, managementAddress) ? managementAddress : null);

declare module '../../platform/settings' {
  interface Settings extends SnmpSettings {}
}

declare module '../../platform/csv/kind' {
  interface ImportSettings extends SnmpSettings {}
}
