import {z} from 'zod';
import {idField, listOf} from '#common/fields';
import {findAccountByNumber, withAccountNumber} from '../../../account/records/lock';
import {byAccountNumber} from '../../../account/records/params';
import {found} from '../../../platform/http/problem';
import {route} from '../../../platform/http/route';
import {serviceTime} from '../../../platform/time';
import {retireMethod} from '../../methods/wallet';
import {authorizationsOf} from './authorizations';
import {bankAccountsOf, requireBankMethod} from './records';

/** The proof that a bank asks for when a debit is disputed. */
const authorizationsRoute = route({
  method: 'get',
  path: '/admin/v1/accounts/:number/bank-authorizations',
  summary: 'The wording and time of each bank authorization, for two years after it ends',
  access: 'admin',
  params: byAccountNumber,
  reply: listOf(
    z.object({
      methodId: z.string(),
      holderName: z.string(),
      routingNumber: z.string(),
      wording: z.string(),
      givenAt: z.string(),
      endedAt: z.string().nullable(),
    }),
  ),
  async handle({params}, {db}) {
    const {id, timeZone} = found(await findAccountByNumber(db.read, params.number), 'account');
    const sources = await bankAccountsOf(db.read, id);
    const items = (await authorizationsOf(db.read, id)).map(given => {
      const {holderName, routingNumber} = sources.find(each => each.id === given.bankAccountId)!;
      return {
        methodId: given.bankAccountId,
        holderName,
        routingNumber,
        wording: given.wording,
        givenAt: serviceTime(given.givenAt, timeZone),
        endedAt: given.endedAt ? serviceTime(given.endedAt, timeZone) : null,
      };
    });
    return {items};
  },
});

const revocationRoute = route({
  method: 'delete',
  path: '/admin/v1/accounts/:number/bank-accounts/:id',
  summary: 'Delete a bank account, for a subscriber who calls to end its authorization',
  access: 'admin',
  params: byAccountNumber.extend({id: idField}),
  handle: ({params}, services) =>
    withAccountNumber(services, params.number, async locked =>
      retireMethod(locked, await requireBankMethod(locked, params.id)),
    ),
});

export const bankAdminRoutes = [authorizationsRoute, revocationRoute];
