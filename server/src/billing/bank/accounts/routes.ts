import {appRoute} from '#common/appRoutes';
import type {LockedAccount} from '../../../account/records/lock';
import type {Subscriber} from '../../../account/records/subscriber';
import {Problem} from '../../../platform/http/problem';
import {route} from '../../../platform/http/route';
import type {Services} from '../../../platform/services';
import {presentMethod} from '../../methods/present';
import type {MethodRow} from '../../methods/tables';
import {withNotedAccount} from '../../processor/notes/report';
import type {BankSettings} from '../settings';
import {requireBankMethod} from './records';
import {authorizeAgain, saveBankAccount} from './save';

async function authorize(
  services: Services,
  {account}: Subscriber,
  change: (locked: LockedAccount, bank: BankSettings) => Promise<MethodRow>,
) {
  const {bank, throttles} = services;
  if (!bank) {
    throw new Problem(404, 'bank_unavailable', 'Paying from a bank account is not offered.');
  }
  await throttles.count(['action', `bank-account:${account.id}`]);
  return withNotedAccount(services, account.id, async locked =>
    presentMethod(await change(locked, bank), locked.today),
  );
}

export const bankRoutes = [
  route({
    ...appRoute('GET /v1/bank-terms'),
    summary: 'Whether bank accounts can be paid from',
    access: 'subscriber',
    handle: async (_, {bank}) => ({offered: bank !== null}),
  }),
  route({
    ...appRoute('POST /v1/bank-accounts'),
    summary: 'Save a bank account as a payment method, with its authorization',
    access: 'subscriber',
    status: 201,
    handle: ({caller, body}, services) =>
      authorize(services, caller, (locked, bank) => saveBankAccount(locked, bank, body)),
  }),
  route({
    ...appRoute('PUT /v1/bank-accounts/:id/authorization'),
    summary: 'Authorize again an account whose debit was stopped or disputed',
    access: 'subscriber',
    handle: ({caller, params}, services) =>
      authorize(services, caller, async locked =>
        authorizeAgain(locked, await requireBankMethod(locked, params.id)),
      ),
  }),
];
