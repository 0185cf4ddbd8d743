import pMap from 'p-map';
import {z} from 'zod';
import {DAY} from '#common/dates';
import {countOf} from '#common/words';
import {readBack} from '../billing/payments/readBack';
import {reconcileCharge} from '../billing/payments/reconcileCharge';
import {findUnlistedCharges} from '../billing/payments/unlisted';
import {selectUnreconciled} from '../billing/payments/watchList';
import {createHyperswitch} from '../billing/processor/hyperswitch';
import {describeTrouble} from '../billing/processor/hyperswitchCalls';
import {processorSettings} from '../billing/processor/settings';
import {raise} from '../platform/feature';
import {createLog} from '../platform/log';
import {OperatorError, readSettings} from '../platform/settings';
import {withStorage} from './withStorage';

const processorSettingsSchema = z
  .object(processorSettings)
  .pick({PAYMENTS_URL: true, PAYMENTS_API_KEY: true});

export async function reconcileCommand(options: {days: string}) {
  const days = z.coerce.number().int().min(0).safeParse(options.days).data;
  if (days === undefined) {
    throw new OperatorError('--days must be a whole number.');
  }
  // No webhook is read here, so its key is not asked for.
  const processor = createHyperswitch({
    ...readSettings(processorSettingsSchema, process.env),
    PAYMENTS_WEBHOOK_KEY: '',
  });
  await withStorage(async storage => {
    const services = {...storage, processor, log: createLog('warn', process.stderr)};
    await readBack(services, days * DAY).catch(error => {
      throw new OperatorError(`Cannot read from the processor. ${describeTrouble(error)}`);
    });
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
    await raise('reconciled', services);
    const left = await selectUnreconciled(read).execute();
    left.forEach(({problem}) => console.log(problem));
    console.log(
      `Compared ${countOf(days, 'day')} with the processor: ${countOf(left.length, 'difference')} left.`,
    );
    process.exitCode = left.length > 0 ? 1 : 0;
  });
}
