import {z} from 'zod';
import {accountStatusSchema, addressSchema, serviceSchema} from '#common/accounts';
import {emailField, line, phoneLast4Field} from '#common/fields';
import {differs} from '../../platform/collections';
import {insertRows, updateRows} from '../../platform/db/bulkWrites';
import {raise} from '../../platform/feature';
import {invalidField} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import type {Work, WorkWithEvents} from '../../platform/services';
import {notifyAll} from '../notifications/notify';
import {findAccountByNumber, lockAccounts, type LockedAccount} from '../records/lock';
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

export function accountFacts(input: AccountInput, before?: AccountRow) {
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

const NEW_ACCOUNT = {
  balanceCents: 0,
  dues: '[]',
  recentTotals: '[]',
  lockCount: 0,
  textNumber: null,
  openedOn: null,
  autopayId: null,
  outOfStepCents: null,
  heldCredits: null,
  reviewAt: null,
};

export interface AccountChange {
  accountNumber: string;
  facts: ReturnType<typeof accountFacts>;
  /** None for a new account. */
  locked?: LockedAccount;
}

export async function saveAccounts(work: Work, changes: AccountChange[]): Promise<void> {
  const added = changes.flatMap(({accountNumber, facts, locked}) =>
    locked ? [] : {id: newId(), accountNumber, ...facts, ...NEW_ACCOUNT},
  );
  const edited = changes.flatMap(({facts, locked}) =>
    locked && differs(locked.account, facts) ? {facts, locked, before: {...locked.account}} : [],
  );
  await insertRows(work.tx, 'accounts', added);
  await updateRows(
    work.tx,
    'accounts',
    edited.map(({facts, before}) => ({id: before.id, ...facts})),
  );
  for (const {facts, locked} of edited) {
    Object.assign(locked.account, facts);
    await raise('accountChanged', locked);
  }
  const withNew = (fact: 'name' | 'status') =>
    edited.flatMap(({locked: {account}, before}) =>
      account[fact] === before[fact] ? [] : account,
    );
  await indexNames(work.tx, [...added, ...withNew('name')]);
  await notifyAll(
    work,
    withNew('status').map(account => ({account, notice: statusNotice(account)})),
  );
}

export async function putAccount(
  work: WorkWithEvents,
  accountNumber: string,
  input: AccountInput,
): Promise<AccountRow> {
  const [locked] = await lockAccounts(work, [accountNumber]);
  await saveAccounts(work, [{accountNumber, facts: accountFacts(input, locked?.account), locked}]);
  return (await findAccountByNumber(work.tx, accountNumber))!;
}
