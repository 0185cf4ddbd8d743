import {SERVICE_NAMES} from '#common/accounts';
import {appRoute} from '#common/appRoutes';
import {notify} from '../../account/notifications/notify';
import {type LockedAccount, withAccount} from '../../account/records/lock';
import {found, Problem} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {newId} from '../../platform/ids';
import {sweepDueRows} from '../../platform/sweeps/sweep';
import type {OutageRow} from './tables';
import {outagesUnderWay} from './underWay';

const unwatch = ({tx, account}: LockedAccount, outageId: string) =>
  tx
    .deleteFrom('outage_watches')
    .where('outageId', '=', outageId)
    .where('accountId', '=', account.id)
    .executeTakeFirst();

const findOutage = ({tx}: LockedAccount, id: string) =>
  tx.selectFrom('outages').selectAll().where('id', '=', id).executeTakeFirst();

/** False when the outage is already over. */
async function watch(locked: LockedAccount, outageId: string): Promise<boolean> {
  const {tx, account} = locked;
  // Taking the outage's row means that it cannot be resolved between this look and the insert.
  await tx.updateTable('outages').set({id: outageId}).where('id', '=', outageId).execute();
  if (found(await findOutage(locked, outageId), 'outage').resolvedAt) {
    return false;
  }
  await unwatch(locked, outageId);
  await tx
    .insertInto('outage_watches')
    .values({id: newId(), outageId, accountId: account.id})
    .execute();
  return true;
}

/** Hands the watch to another outage that keeps the same service down, if there is one. */
async function watchWhatRemains(locked: LockedAccount, ended: OutageRow): Promise<boolean> {
  for (const other of await outagesUnderWay(locked.tx, ended.zip, locked.now)) {
    if (other.service === ended.service && (await watch(locked, other.id))) {
      return true;
    }
  }
  return false;
}

/** Outages that end together restore the service once. */
async function unwatchService(locked: LockedAccount, {zip, service}: OutageRow): Promise<void> {
  const watches = await locked.tx
    .selectFrom('outage_watches')
    .innerJoin('outages', 'outages.id', 'outageId')
    .select(['outageId', 'zip', 'service'])
    .where('accountId', '=', locked.account.id)
    .execute();
  for (const other of watches.filter(each => each.zip === zip && each.service === service)) {
    await unwatch(locked, other.outageId);
  }
}

export const watchRoutes = [
  route({
    ...appRoute('GET /v1/outage-watches'),
    summary: 'The outages that this subscriber is watching',
    access: 'subscriber',
    handle: async ({caller}, {db}) => ({
      items: await db.read
        .selectFrom('outage_watches')
        .select(['id', 'outageId'])
        .where('accountId', '=', caller.account.id)
        .execute(),
    }),
  }),
  route({
    ...appRoute('PUT /v1/outages/:id/watch'),
    access: 'subscriber',
    summary: 'Ask for a notice when service is restored',
    async handle({caller, params}, services) {
      if (!(await withAccount(services, caller.account.id, locked => watch(locked, params.id)))) {
        throw new Problem(409, 'outage_resolved', 'That outage is already over.');
      }
    },
  }),
  route({
    ...appRoute('DELETE /v1/outages/:id/watch'),
    access: 'subscriber',
    summary: 'Stop watching',
    async handle({caller, params}, services) {
      await withAccount(services, caller.account.id, locked => unwatch(locked, params.id));
    },
  }),
];

export const restoreNotices = sweepDueRows({
  table: 'outage_watches',
  dueAt: 'notifyAt',
  work: (services, {id, accountId, outageId}) =>
    withAccount(services, accountId, async locked => {
      const outage = await findOutage(locked, outageId);
      const hasEnded = outage?.resolvedAt && (await unwatch(locked, outageId)).numDeletedRows > 0;
      if (hasEnded && !(await watchWhatRemains(locked, outage))) {
        await unwatchService(locked, outage);
        await notify(locked, {
          key: `outage:${id}`,
          type: 'outage_restored',
          title: `${SERVICE_NAMES[outage.service]} service is restored`,
          body: `The outage in ${outage.zip} is over. If yours is still down, refresh your equipment.`,
          link: {screen: 'Outages'},
          isEmailed: true,
        });
      }
    }),
});
