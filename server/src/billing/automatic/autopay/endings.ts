// The processor's customer record names the last authorization that ended, so that a restored
// backup cannot bring one back to life. IDs sort by time.
import pMap from 'p-map';
import {HOUR, MINUTE, SECOND} from '#common/dates';
import {withAccount} from '../../../account/records/lock';
import type {AccountRow} from '../../../account/records/tables';
import {perServer} from '../../../platform/services';
import {backOff, type Sweep, sweepDueRows} from '../../../platform/sweeps/sweep';
import {mayCollect} from '../../payments/readBack';
import type {ProcessorServices} from '../../processor/cardProcessor';
import {customerIdOf} from '../../processor/customers';
import type {AuthorizationRow} from './tables';
import {turnOffAutopay} from './turnOff';

const NOTE = 'autopayEnded';
const ACCOUNTS_AT_ONCE = 200;

export async function reportEnding(
  {db, processor}: ProcessorServices,
  {id, accountId}: Pick<AuthorizationRow, 'id' | 'accountId'>,
): Promise<void> {
  const customerId = customerIdOf(accountId);
  const notes = await processor.readNotes(customerId);
  if (id > String(notes[NOTE] ?? '')) {
    await processor.writeNotes(customerId, {...notes, [NOTE]: id});
  }
  await db.write(tx =>
    tx
      .updateTable('autopay_authorizations')
      .set({reportAt: null})
      .where('accountId', '=', accountId)
      .where('id', '<=', id)
      .execute(),
  );
}

export const endedAuthorizations = sweepDueRows({
  table: 'autopay_authorizations',
  dueAt: 'reportAt',
  async work(services, {id, accountId, endedAt}) {
    // Always the account's latest, so that two reports at once cannot leave the earlier standing.
    const last = await services.db.read
      .selectFrom('autopay_authorizations')
      .select(['id', 'accountId'])
      .where('accountId', '=', accountId)
      .where('endedAt', 'is not', null)
      .orderBy('id', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    await reportEnding(services, last).catch(async error => {
      const reportAt = backOff(services.clock(), endedAt ?? 0, 30 * SECOND, HOUR);
      await services.db.write(tx =>
        tx.updateTable('autopay_authorizations').set({reportAt}).where('id', '=', id).execute(),
      );
      throw error;
    });
  },
});

/** Turns AutoPay off if the processor remembers that it ended. Throws if it cannot be asked. */
export async function confirmAuthorization(
  services: ProcessorServices,
  {id, autopayId}: Pick<AccountRow, 'id' | 'autopayId'>,
): Promise<void> {
  const ended = String((await services.processor.readNotes(customerIdOf(id)))[NOTE] ?? '');
  if (autopayId && autopayId <= ended) {
    await withAccount(services, id, async locked => {
      if (locked.account.autopayId === autopayId) {
        await turnOffAutopay(
          locked,
          'It was turned off or changed earlier, and we have since had to restore our records. Turn it on again if you want it.',
        );
      }
    });
  }
}

/** One that cannot be confirmed now is still confirmed before its next charge. */
export async function confirmAuthorizations(
  services: ProcessorServices,
  stopping?: AbortSignal,
): Promise<void> {
  let after: string | null | undefined = '';
  while (typeof after === 'string' && !stopping?.aborted) {
    const enrolled: Pick<AccountRow, 'id' | 'autopayId'>[] = await services.db.read
      .selectFrom('accounts')
      .select(['id', 'autopayId'])
      .where('autopayId', '>', after)
      .orderBy('autopayId')
      .limit(ACCOUNTS_AT_ONCE)
      .execute();
    await pMap(
      enrolled,
      account =>
        confirmAuthorization(services, account).catch(err =>
          services.log.warn({err}, 'an authorization could not be confirmed'),
        ),
      {concurrency: 4},
    );
    after = enrolled.at(-1)?.autopayId;
  }
}

const sinceStart = perServer(() => ({isConfirmed: false}));

/** Any start may follow a restore, and the app should not show an AutoPay that has ended. */
export const restoredAuthorizations: Sweep = async (services, stopping) => {
  const progress = sinceStart(services);
  if (!progress.isConfirmed && (await mayCollect(services, MINUTE))) {
    await confirmAuthorizations(services, stopping);
    progress.isConfirmed = true;
  }
};
