import {z} from 'zod';
import {centsField, dateField, line} from '#common/fields';
import {soonestDueDate} from '../../../account/records/dues';
import type {Posting} from '../ledger/books';
import type {RecordKind} from '../ledger/held';
import {
  findRepeat,
  postAndTell,
  requireAfterOpening,
  requireNotFuture,
} from '../ledger/providerRecords';
import type {LedgerRow} from '../ledger/tables';
import {requireAdjustmentCertain} from './billedAdjustments';

export const adjustmentSchema = z.object({
  amountCents: centsField
    .refine(cents => cents !== 0, 'Give an amount other than zero.')
    .describe('Positive is a charge; negative is a credit.'),
  description: line(200),
  postedOn: dateField.optional().describe('Today, unless given.'),
  dueDate: dateField.optional(),
});

export const adjustmentRecords: RecordKind<
  z.infer<typeof adjustmentSchema> & {reference: string},
  LedgerRow
> = {
  name: 'adjustment',
  keyOf: record => record.reference,
  count(books, {reference, amountCents, description, postedOn, dueDate = ''}) {
    requireNotFuture(books, 'postedOn', 'An adjustment', postedOn);
    const date = postedOn ?? books.today;
    const soonest = soonestDueDate(date);
    const isCharge = amountCents > 0;
    const posting: Posting = {
      reference: `adjustment:${reference}`,
      kind: 'adjustment',
      description,
      amountCents,
      date: postedOn,
      isUndated: postedOn ? null : 1,
      dueDate: isCharge ? (dueDate > soonest ? dueDate : soonest) : null,
    };
    const repeat = findRepeat(books, posting, ['amountCents', 'description', 'date']);
    if (repeat) {
      return repeat;
    }
    requireAfterOpening(books, posting);
    requireAdjustmentCertain(books, {...posting, date, position: Infinity, predatesMatching: null});
    return postAndTell(
      books,
      posting,
      isCharge ? 'A charge was added to your account' : 'You received a credit',
    );
  },
};
