import {z} from 'zod';
import {accountStatusSchema, addressSchema, serviceSchema} from '#common/accounts';
import {emailField, line, phoneLast4Field} from '#common/fields';
import {raise} from '../../platform/feature';
import {invalidField} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import type {WorkWithEvents} from '../../platform/services';
import {notify} from '../notifications/notify';
import {findAccountByNumber, lockAccount} from '../records/lock';
import {indexNames} from '../records/nameIndex';
import {isTimeZone, timeZoneOfZip} from '../records/places';
import type {AccountRow} from '../records/tables';
import {statusNotice} from './statusNotice';

export const accountInputSchema = z.object({
  name: line(120),
  status: accountStatusSchema,
  serviceAddress: addressSchema,
  services: z.array(serviceSchema).min(1, 'Name at least one service.').max(3),
  phoneLast4: phoneLast4Field,
  timeZone: z
    .string()
    .max(64)
    .refine(isTimeZone, 'Give an IANA time zone, such as America/Puerto_Rico.')
    .nullish(),
  contactEmail: emailField.nullish().describe('Left out, it stays as it was. Null clears it.'),
  autopayElsewhere: z
    .boolean('Give true or false.')
    .optional()
    .describe('It already pays automatically another way. Left out, it stays as it was.'),
});
export type AccountInput = z.infer<typeof accountInputSchema>;

function accountFacts(input: AccountInput, before?: AccountRow) {
  const timeZone = input.timeZone ?? timeZoneOfZip(input.serviceAddress.zip);
  if (!timeZone) {
    throw invalidField('timeZone', 'We do not know this ZIP code, so give its time zone.');
  }
  return {
    name: input.name,
    status: input.status,
    ...input.serviceAddress,
    services: serviceSchema.options.filter(service => input.services.includes(service)).join(','),
    phoneLast4: input.phoneLast4,
    timeZone,
    contactEmail:
      input.contactEmail === undefined ? (before?.contactEmail ?? null) : input.contactEmail,
    autopayElsewhere: Number(input.autopayElsewhere ?? before?.autopayElsewhere ?? 0),
  };
}

export async function putAccount(
  work: WorkWithEvents,
  accountNumber: string,
  input: AccountInput,
): Promise<AccountRow> {
  const {tx} = work;
  const existing = await findAccountByNumber(tx, accountNumber);
  if (!existing) {
    const blank = {balanceCents: 0, dues: '[]', recentTotals: '[]', lockCount: 0, textNumber: null};
    const account = {
      id: newId(),
      accountNumber,
      ...accountFacts(input),
      ...blank,
      openedOn: null,
      autopayId: null,
      outOfStepCents: null,
      heldCredits: null,
      reviewAt: null,
    };
    await tx.insertInto('accounts').values(account).execute();
    await indexNames(tx, [account]);
    return account;
  }
  const locked = await lockAccount(work, existing.id);
  const {account} = locked;
  const facts = accountFacts(input, account);
  await tx.updateTable('accounts').set(facts).where('id', '=', account.id).execute();
  if (facts.name !== account.name) {
    await indexNames(tx, [{id: account.id, name: facts.name}]);
  }
  const formerStatus = account.status;
  // Notices below go by the new contact email.
  Object.assign(account, facts);
  await raise('accountChanged', locked);
  if (account.status !== formerStatus) {
    await notify(locked, statusNotice(account));
  }
  return account;
}
