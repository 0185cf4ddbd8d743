import DataLoader from 'dataloader';
import {lockAccounts, type LockedAccount} from '../../account/records/lock';
import {perServer, type Services, type WorkWithEvents} from '../../platform/services';
import {inDatabaseTurn} from '../../platform/sweeps/turns';

/** Few enough that a set's transaction holds up no payment by hand. */
const ACCOUNTS_A_SET = 16;

export type WithLock<Item> = Item & {locked: LockedAccount};

/**
 * Gives a function that does `job` for one item, under its account's lock. Items that are waiting
 * for the database together share one transaction and its queries, each for a different account.
 */
export function inSets<Item extends {accountId: string}, Result>(
  job: (work: WorkWithEvents, items: WithLock<Item>[], services: Services) => Promise<Result[]>,
) {
  const together = (services: Services, items: readonly Item[]) =>
    inDatabaseTurn(services, () =>
      services.db.write(async tx => {
        const work = {tx, now: services.clock(), features: services.features};
        const accounts = await tx
          .selectFrom('accounts')
          .select('accountNumber')
          .where(
            'id',
            'in',
            items.map(item => item.accountId),
          )
          .execute();
        const locks = await lockAccounts(
          work,
          accounts.map(account => account.accountNumber),
        );
        const lockOf = new Map(locks.map(locked => [locked.account.id, locked]));
        return job(
          work,
          items.map(item => ({...item, locked: lockOf.get(item.accountId)!})),
          services,
        );
      }),
    );

  /** So that one account's fault is no other's. */
  const oneByOne = (services: Services, items: readonly Item[]) =>
    Promise.all(
      items.map(item =>
        together(services, [item]).then(
          ([result]) => result!,
          (error: Error) => error,
        ),
      ),
    );

  const loaderOf = perServer(
    services =>
      new DataLoader<Item, Result>(
        items =>
          items.length > 1 && new Set(items.map(item => item.accountId)).size === items.length
            ? together(services, items).catch(() => oneByOne(services, items))
            : oneByOne(services, items),
        {
          cache: false,
          maxBatchSize: ACCOUNTS_A_SET,
          batchScheduleFn: close => inDatabaseTurn(services, async () => close()),
        },
      ),
  );
  return (services: Services, item: Item) => loaderOf(services).load(item);
}
