import {reasonNotToCharge} from '#common/autopay';
import {addDays, formatDay} from '#common/dates';
import {unconfirmedCents} from '../../../account/records/dues';
import type {LockedAccount} from '../../../account/records/lock';
import {instantOf} from '../../../platform/time';
import {totalOf} from '../../books/ledger/entries';
import type {MethodRow} from '../../methods/tables';
import {findMethods} from '../../methods/wallet';
import {findAttempts} from '../collecting/attempts';
import type {AutomaticKind, Examined} from '../collecting/kind';
import {endUnpaid} from './cancel';
import {scheduledName, waitingPayments} from './read';
import type {ScheduledRow} from './tables';

/** What the balance has grown by since the payment's day, which a delay must not add to it. */
async function chargedSince({tx, account, today}: LockedAccount, {dueDate}: ScheduledRow) {
  if (today === dueDate) {
    return 0;
  }
  const entries = await tx
    .selectFrom('ledger')
    .select('amountCents')
    .where('accountId', '=', account.id)
    .where('kind', 'not in', ['payment', 'outside_payment'])
    .where('date', '>=', dueDate)
    .where('postedAt', '>=', instantOf(addDays(dueDate, 1), 0, account.timeZone))
    .execute();
  return Math.max(0, totalOf(entries));
}

async function decide(locked: LockedAccount, row: ScheduledRow, method?: MethodRow) {
  const {account, today} = locked;
  const owedCents = account.balanceCents - (await chargedSince(locked, row));
  const amountCents = Math.min(row.amountCents, owedCents - unconfirmedCents(account));
  if (amountCents <= 0) {
    return owedCents > 0 ? 'your balance is being checked' : 'nothing was owed';
  }
  if (account.status !== 'active') {
    return `your account is ${account.status}`;
  }
  if (!method || method.disabledReason) {
    return 'that payment method can no longer be used';
  }
  return (
    reasonNotToCharge({amountCents, date: today}, method) || {
      collects: row.idempotencyKey,
      amountCents,
    }
  );
}

export const scheduledKind: AutomaticKind<ScheduledRow> = {
  origin: 'scheduled',
  table: 'scheduled_payments',

  // The subscriber chose these days and methods, so AutoPay takes only what they leave.
  async firstInLine(db, holders) {
    const waiting = await waitingPayments(db, ...holders.map(({account}) => account.id));
    return holders.flatMap(
      ({account, today}) =>
        waiting.find(row => row.accountId === account.id && row.dueDate <= today) ?? [],
    );
  },

  async examine(db, due) {
    const methods = await findMethods(
      db,
      due.map(({run}) => run.methodId),
    );
    const attempts = await findAttempts(
      db,
      'scheduled',
      due.map(({run}) => ({accountId: run.accountId, collects: run.idempotencyKey})),
    );
    const examined: Examined[] = [];
    for (const [at, {locked, run}] of due.entries()) {
      const method = methods.get(run.methodId);
      examined.push({
        attempts: attempts[at]!.made,
        method,
        decision: await decide(locked, run, method),
      });
    }
    return examined;
  },

  tellSkipped: (locked, row, reason) =>
    endUnpaid(locked, row, 'skipped', {
      title: 'Your scheduled payment was not made',
      body: `Your ${scheduledName(row)} was not made, because ${reason}. It will not be tried again.`,
      bodyForUnconfirmed: `The payment that you scheduled for ${formatDay(row.dueDate)} was not made.`,
      statesBalance: true,
      isMandatory: true,
    }),
};
