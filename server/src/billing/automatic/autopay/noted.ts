import type {AutopayCharge} from '#common/autopay';
import {readBooks} from '../../books/ledger/readBooks';
import {findMethod} from '../../methods/wallet';
import type {Noted, NotedKind} from '../../processor/notes/kind';
import {firstCharge, readCollectible} from './collectible';
import {plannedRuns} from './terms';
import {turnOffAutopay} from './turnOff';
import {putInForce} from './turnOn';

interface NotedAutopay extends Noted {
  methodId: string;
  maxCents: number | null;
  /** The charge that the subscriber had been told of, which needs no second notice period. */
  next?: AutopayCharge;
}

export const notedAutopay: NotedKind<NotedAutopay> = {
  async inForce(db, account) {
    if (!account.autopayId) {
      return [];
    }
    const given = await db
      .selectFrom('autopay_authorizations')
      .select(['id', 'createdAt', 'methodId', 'maxCents'])
      .where('id', '=', account.autopayId)
      .executeTakeFirstOrThrow();
    const run = (await plannedRuns(db, account.id)).find(each => each.amountCents > 0);
    const next = run && {date: run.dueDate, amountCents: run.announcedCents};
    return [{...given, name: 'AutoPay', next}];
  },

  async bringBack(locked, {id, createdAt, methodId, maxCents, next}) {
    const {tx, account, today} = locked;
    const method = await findMethod(tx, account.id, methodId);
    if (!method || method.disabledReason || account.autopayElsewhere) {
      return false;
    }
    const books = await readBooks(tx, locked);
    const first = firstCharge(await readCollectible(tx, account, books), today);
    const wasSeen = next && first?.date === next.date && first.amountCents <= next.amountCents;
    await putInForce(
      locked,
      books,
      {id, method, maxCents, createdAt, seenDate: wasSeen ? next.date : undefined},
      // A due date may have gone by meanwhile, which the notice then says.
      {title: 'AutoPay is on again', isMandatory: true},
    );
    return true;
  },

  // One is in force at a time and IDs sort by time, so the last that ended stands for them all.
  withEnding: (note, id) => (id > note ? id : note),

  endAgain: locked =>
    turnOffAutopay(
      locked,
      'It was turned off or changed earlier, and we have since had to restore our records.',
    ),
};
