import pMap from 'p-map';
import {z} from 'zod';
import {DAY} from '#common/dates';
import {countOf} from '#common/words';
import {readBack} from '../billing/payments/readBack';
import {reconcileCharge} from '../billing/payments/reconcileCharge';
import {findUnlistedCharges} from '../billing/payments/unlisted';
import {selectUnreconciled} from '../billing/payments/watchList';
import {describeTrouble} from '../billing/processor/hyperswitchCalls';
import {reviewFolder} from '../billing/processor/notes/folder';
import {compareAllNotes} from '../billing/processor/notes/restores';
import {OperatorError} from '../platform/settings';
import {connectProcessor} from './connectProcessor';
import {withStorage} from './withStorage';

function cannotRead(error: unknown): never {
  throw new OperatorError(`Cannot read from the processor. ${describeTrouble(error)}`);
}

export async function reconcileCommand(options: {days: string}) {
  const days = z.coerce.number().int().min(0).safeParse(options.days).data;
  if (days === undefined) {
    throw new OperatorError('--days must be a whole number.');
  }
  const processor = connectProcessor();
  await withStorage(async storage => {
    const services = {...storage, ...processor};
    await readBack(services, days * DAY).catch(cannotRead);
    const {read} = storage.db;
    const open = await read
      .selectFrom('watched_charges')
      .select('id')
      .union(
        read
          .selectFrom('payments')
          .select('providerPaymentId as id')
          .where('checkAt', 'is not', null),
      )
      .execute();
    const unlisted = await findUnlistedCharges(services, Math.max(0, storage.clock() - days * DAY));
    await pMap(
      new Set([...open.map(({id}) => id), ...unlisted]),
      id => reconcileCharge(services, id),
      {concurrency: 8},
    );
    await reviewFolder(services);
    await compareAllNotes(services).catch(cannotRead);
    const left = await selectUnreconciled(read).execute();
    left.forEach(({problem}) => console.log(problem));
    console.log(
      `Compared ${countOf(days, 'day')} with the processor: ${countOf(left.length, 'difference')} left.`,
    );
    process.exitCode = left.length > 0 ? 1 : 0;
  });
}
