import {DAY, formatDate} from '#common/dates';
import {formatMoney} from '#common/money';
import {invalidField} from '../../../platform/http/problem';
import {dateAt, withOffset} from '../../../platform/time';
import {describeStatement} from '../ledger/bills';
import type {Books} from '../ledger/books';
import {mayBeCounted} from '../ledger/held';
import {type Revision, type StatementRow, type Version, versionsOf} from '../ledger/statementRow';

/** A date alone is the start of that day, and a time with no offset is that of the service address. */
export function revisionOf({account, now, today}: Books, time?: string | null): Revision {
  if (!time) {
    return {revisedAt: null, date: today};
  }
  const revisedAt = Date.parse(
    withOffset(time.length === 10 ? `${time}T00:00:00` : time, account.timeZone),
  );
  if (revisedAt > now + DAY) {
    throw invalidField('revisedAt', 'A revision cannot be dated in the future.');
  }
  return {revisedAt, date: dateAt(Math.min(revisedAt, now), account.timeZone)};
}

const unknownOrder = (
  statement: StatementRow,
  {totalCents, dueDate = statement.dueDate}: Version,
  why: string,
) =>
  mayBeCounted(
    'doubtful_revision',
    `This would change ${describeStatement(statement)} to ${formatMoney(totalCents)}, due ${formatDate(dueDate)}, but ${why}, so it may be an older copy. If it is newer, give it a later revisedAt.`,
    {
      other: statement.invoiceNumber ?? statement.periodStart,
      field: 'revisedAt',
      lowersBalance: totalCents < statement.totalCents || dueDate > statement.dueDate,
    },
  );

/** Puts an arriving version among the known ones, and says whether its figures are those in force. */
export function placeVersion(statement: StatementRow, arriving: Version) {
  const known = versionsOf(statement);
  const current = known.at(-1)!;
  const {revisedAt, totalCents, dueDate} = arriving;
  if (revisedAt !== null) {
    const twin = known.find(version => version.revisedAt === revisedAt);
    if (twin && twin.totalCents !== totalCents) {
      throw unknownOrder(statement, arriving, 'other figures have the same revisedAt');
    }
    const newer = known.findIndex(version => (version.revisedAt ?? 0) > revisedAt);
    return {
      versions: twin ? known : known.toSpliced(newer < 0 ? known.length : newer, 0, arriving),
      isInForce: newer < 0,
    };
  }
  const sameTotal = known.filter(version => version.totalCents === totalCents);
  const isKnown = sameTotal.length > 0;
  if (current.revisedAt !== null) {
    // Where revisions are dated, a copy with no date is the one that was never revised.
    const lacksOriginal = known[0]!.revisedAt !== null && known[0]!.date > statement.postedOn;
    if (!lacksOriginal && !sameTotal.some(version => (version.dueDate ?? dueDate) === dueDate)) {
      throw unknownOrder(statement, arriving, 'it has no revisedAt');
    }
    return {versions: lacksOriginal ? [arriving, ...known] : known, isInForce: false};
  }
  if (isKnown && totalCents !== current.totalCents) {
    throw unknownOrder(statement, arriving, 'it had that total before');
  }
  const versions = isKnown ? known.with(-1, {...current, dueDate}) : [...known, arriving];
  return {versions, isInForce: true};
}
