// What the operator and staff see of bank payments.
import {HOUR} from '#common/dates';
import {alertDaily} from '../../platform/alerts';
import type {Feature} from '../../platform/feature';
import type {GaugeRule} from '../../platform/metrics';
import type {Storage} from '../../platform/services';
import {atMostEvery} from '../../platform/sweeps/sweep';
import {serviceTime} from '../../platform/time';
import {savedMethods} from '../methods/wallet';
import {authorizationsOf} from './accounts/authorizations';
import {addBankingDays, bankDateAt} from './bankingDays';
import {entriesOf} from './entries';

/** Credited payments that are in no file, over a banking day after they should have settled. */
async function countOverdueDebits({db, clock}: Storage): Promise<number> {
  const today = bankDateAt(clock());
  const byDay = await db.read
    .selectFrom('bank_entries')
    .innerJoin('payments', 'payments.id', 'bank_entries.paymentId')
    .select(eb => ['debitOn', eb.fn.countAll<number>().as('count')])
    .where('state', '=', 'waiting')
    .groupBy('debitOn')
    .execute();
  return byDay
    .filter(({debitOn}) => addBankingDays(debitOn!, 1) < today)
    .reduce((total, {count}) => total + count, 0);
}

export const overdueDebitsGauge: GaugeRule = {
  help: 'Bank payments that are credited, and should by now have been in a file.',
  read: countOverdueDebits,
};

export const overdueDebits = atMostEvery(HOUR, async services => {
  const count = await countOverdueDebits(services);
  if (count > 0) {
    await alertDaily(
      services,
      'bank_file_overdue',
      `Bank payments that are credited have not gone to the bank (${count}). Run \`bank send\` on each banking day.`,
    );
  }
});

export const bankStaffLists: Feature['staffLists'] = {
  async bankAccounts(db, {account}) {
    const time = (instant: number | null) => instant && serviceTime(instant, account.timeZone);
    const methods = await savedMethods(db, account.id);
    return (await authorizationsOf(db, account.id)).map(given => {
      const method = methods.find(each => each.id === given.bankAccountId);
      return {
        name: given.methodName,
        authorizedAt: time(given.givenAt),
        endedAt: time(given.endedAt),
        standing: method ? (method.disabledReason ?? 'In use') : 'Deleted',
      };
    });
  },
  bankEntries: async (db, {account}) =>
    (await entriesOf(db, account.id)).map(entry => ({
      kind: entry.paymentId ? 'debit' : 'prenote',
      reference: entry.reference,
      amountCents: entry.amountCents,
      state: entry.state,
      effectiveOn: entry.effectiveOn,
      traceNumber: entry.traceNumber,
      fileName: entry.fileName,
      returnCode: entry.returnCode,
      changeCodes: entry.changeCodes,
    })),
};
