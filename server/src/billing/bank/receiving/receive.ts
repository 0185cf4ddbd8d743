import {formatMoney} from '#common/money';
import {withAccount} from '../../../account/records/lock';
import {alertOperator} from '../../../platform/alerts';
import type {Storage, Work} from '../../../platform/services';
import {findEntryByTrace} from '../entries';
import {readNacha} from '../nacha/read';
import {readReference} from '../reference';
import {readRememberedFolder} from '../restores/catchUp';
import {learnTrace} from '../restores/lostFiles';
import type {BankSettings} from '../settings';
import {applyChange} from './changes';
import type {Answered, Outcome} from './outcome';
import {applyReturn} from './returns';

/** Raises an outcome's problem as an alert, since a scheduled command's output may go unread. */
async function listed(
  work: Work,
  {answer, amountCents}: Answered,
  outcome: Outcome,
  accountNumber?: string,
): Promise<Outcome> {
  if (!outcome.problem) {
    return outcome;
  }
  const {kind, code, originalTrace} = answer;
  const name =
    kind === 'return'
      ? `Return ${code} of ${formatMoney(amountCents)}`
      : `Notice of change ${code}`;
  const message = `${name}, for trace ${originalTrace}${accountNumber ? ` of account ${accountNumber}` : ''}, ${outcome.problem}`;
  const key = `${originalTrace}:${code}`;
  await alertOperator(work, {kind: 'bank_unmatched', key, message, accountNumber});
  return {...outcome, problem: message};
}

async function takeAnswer(storage: Storage, bank: BankSettings, item: Answered): Promise<Outcome> {
  const {db, clock} = storage;
  const {kind, originalTrace} = item.answer;
  const ours =
    (await findEntryByTrace(db.read, originalTrace)) ??
    (await learnTrace(storage, item.reference, originalTrace));
  // Banks echo the identification number. Another of ours means that the trace was used twice.
  if (!ours || (readReference(item.reference) && item.reference !== ours.reference)) {
    const problem = 'matches no entry that was sent from here. Nothing was changed.';
    return db.write(tx => listed({tx, now: clock()}, item, {problem}));
  }
  return withAccount(storage, ours.accountId, async locked => {
    const entry = (await findEntryByTrace(locked.tx, originalTrace))!;
    const outcome = await (kind === 'return' ? applyReturn : applyChange)(
      locked,
      bank,
      entry,
      item,
    );
    return listed(locked, item, outcome, locked.account.accountNumber);
  });
}

/** Takes in a file of returns and notices of change. It is checked whole before any is used. */
export async function receiveFromBank(storage: Storage, bank: BankSettings, file: string) {
  const {entries} = await readNacha(file);
  await readRememberedFolder(storage, bank);
  const answered = entries.filter((entry): entry is Answered => entry.answer !== undefined);
  const report = {returns: 0, changes: 0, repeats: 0, problems: [] as string[]};
  for (const item of answered) {
    const {counted, problem} = await takeAnswer(storage, bank, item);
    if (counted) {
      report[counted] += 1;
    }
    if (problem) {
      report.problems.push(problem);
    }
  }
  return {...report, others: entries.length - answered.length};
}
