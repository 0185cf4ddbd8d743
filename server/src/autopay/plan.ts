import type {LockedAccount} from '../accounts/lock';
import {newId} from '../ids';
import type {Books} from '../ledger/books';
import {morningOf} from '../notifications/daytime';
import {notify} from '../notifications/notify';
import {readCollectible, statementDues} from './collectible';
import type {RunRow} from './tables';
import {describeCharge, findTerms, reasonToSkip} from './terms';

/**
 * Keeps the coming charges in step with the ledger, in the transaction that changed it. An amount
 * is set only together with its notice, and before its day. After that it can only fall.
 */
export async function planAutopay(locked: LockedAccount, books: Books): Promise<void> {
  const {tx, account, today} = locked;
  const terms = await findTerms(tx, account);
  if (!terms) {
    return;
  }
  const runs = await tx
    .selectFrom('autopay_runs')
    .selectAll()
    .where('accountId', '=', account.id)
    .where(eb => eb('runAt', 'is not', null).or('dueDate', '>', today))
    .execute();
  const coming = statementDues(account).filter(due => due.dueDate > today);
  const collectibleBy = await readCollectible(tx, account, books);
  let plannedCents = 0;
  for (const dueDate of [...new Set([...runs, ...coming].map(each => each.dueDate))].sort()) {
    const before = runs.find(run => run.dueDate === dueDate);
    if (before?.runAt === null) {
      continue;
    }
    const covered: string[] = JSON.parse(before?.statementIds ?? '[]');
    const added = coming.flatMap(due =>
      due.dueDate === dueDate && !covered.includes(due.statementId!) ? due.statementId! : [],
    );
    const owedCents = Math.max(0, collectibleBy(dueDate) - plannedCents);
    const run: RunRow = {
      id: before?.id ?? newId(),
      accountId: account.id,
      dueDate,
      amountCents: added.length > 0 ? owedCents : Math.min(owedCents, before?.amountCents ?? 0),
      statementIds: JSON.stringify([...covered, ...added]),
      runAt: before?.runAt ?? morningOf(dueDate, account.timeZone),
    };
    plannedCents += run.amountCents;
    await (before
      ? tx.updateTable('autopay_runs').set(run).where('id', '=', run.id).execute()
      : tx.insertInto('autopay_runs').values(run).execute());
    if (added.length > 0 && run.amountCents > 0) {
      await notify(locked, {
        key: `autopay:${run.id}:${added[0]}`,
        type: 'billing',
        title: reasonToSkip(run, terms, account)
          ? 'AutoPay cannot pay your next bill'
          : 'Your next AutoPay charge',
        body: describeCharge(run, terms, account),
        link: {screen: 'Autopay'},
      });
    }
  }
}
