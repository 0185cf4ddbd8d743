import type {z} from 'zod';
import {activityEntrySchema} from '#common/activity';
import {referenceField} from '#common/fields';
import {withAccountNumber} from '../../../account/records/lock';
import {byAccountNumber} from '../../../account/records/params';
import type {Tx} from '../../../platform/db/database';
import {route} from '../../../platform/http/route';
import {presentEntry} from './activity';
import type {Books} from './books';
import {changeBooks} from './post';
import {AlreadyCounted} from './providerRecords';
import type {LedgerRow} from './tables';

/** An admin route that records money which has already moved, under the provider's own reference. */
export function recordingRoute<Input>(
  collection: string,
  summary: string,
  body: z.ZodType<Input>,
  record: (
    books: Books,
    input: Input & {reference: string},
    tx: Tx,
  ) => LedgerRow | Promise<LedgerRow>,
) {
  return route({
    method: 'put',
    path: `/admin/v1/accounts/:number/${collection}/:reference`,
    summary,
    access: 'admin',
    params: byAccountNumber.extend({reference: referenceField}),
    body,
    reply: activityEntrySchema,
    async handle({params: {number, reference}, body: input}, services) {
      const result = await withAccountNumber(services, number, locked =>
        changeBooks(locked, async books => {
          try {
            return await record(books, {...(input as Input), reference}, locked.tx);
          } catch (error) {
            // Refused only after the commit, so that the books remember it.
            return error instanceof AlreadyCounted ? error : Promise.reject(error);
          }
        }),
      );
      if (result instanceof AlreadyCounted) {
        throw result;
      }
      return presentEntry(result);
    },
  });
}
