import type {LineItem, StatementChange, Tax} from '#common/statements';
import {groupBy} from '../../../platform/collections';
import {totalOf} from '../ledger/entries';

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY = '(?:3[01]|[12]\\d|0?[1-9])(?:st|nd|rd|th)?';
const MONTH_NUMBER = '(?:1[0-2]|0?[1-9])';
const YEAR = "(?:(?:19|20)\\d\\d|'\\d\\d)";
const UNTIL = ' ?(?:[-–—]|to|thru|through) ?';
const DATE = [
  `${YEAR}[-/]\\d\\d?(?:[-/]\\d\\d?)?`,
  ...['/', '-', '\\.'].map(mark => [MONTH_NUMBER, DAY, `(?:${YEAR}|\\d\\d)`].join(mark)),
  `${MONTH_NUMBER}/(?:${YEAR}|${DAY})`,
  `${DAY}[ -]?${MONTH}(?!\\.? ?${DAY}\\b)\\.?(?:,?[ -]${YEAR})?`,
  `${MONTH}\\.?(?: ?${DAY}\\b(?:${UNTIL}${DAY}\\b)?)?(?:,?[ -]${YEAR})?`,
]
  .map(form => `${form}(?![\\p{L}\\d])`)
  .join('|');
const DATE_OR_RANGE = new RegExp(`(?<![\\p{L}\\d])(?:${DATE})(?:${UNTIL}(?:${DATE}))?`, 'gu');

/** What stays of a label from month to month: no dates, case, spacing or punctuation. */
export function identityOf(label: string): string {
  const plain = label.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  return plain.replace(DATE_OR_RANGE, '').replace(/[^\p{L}\p{N}+]/gu, '');
}

const byIdentity = (items: LineItem[]) => groupBy(items, item => identityOf(item.label));

const change = (kind: StatementChange['kind'], item: LineItem, deltaCents: number) => ({
  kind,
  label: item.label,
  deltaCents,
  explanation: item.explanation,
});

/** Compares lines that share a label. Equal amounts cancel first; the rest pair up in order. */
function compareAlike(before: LineItem[], after: LineItem[]): StatementChange[] {
  const gone = [...before];
  const arrived = after.filter(item => {
    const twin = gone.findIndex(old => old.amountCents === item.amountCents);
    return twin < 0 || gone.splice(twin, 1).length === 0;
  });
  return [
    ...arrived.map((item, index) => {
      const old = gone[index];
      return change(old ? 'changed' : 'new', item, item.amountCents - (old?.amountCents ?? 0));
    }),
    ...gone.slice(arrived.length).map(old => change('ended', old, -old.amountCents)),
  ];
}

const compareAll = (previous: LineItem[], current: LineItem[]) => {
  const [before, after] = [byIdentity(previous), byIdentity(current)];
  return [...new Set([...after.keys(), ...before.keys()])]
    .flatMap(identity => compareAlike(before.get(identity) ?? [], after.get(identity) ?? []))
    .sort((a, b) => Math.abs(b.deltaCents) - Math.abs(a.deltaCents));
};

interface Charges {
  lineItems: LineItem[];
  taxCents: number;
  taxes?: Tax[];
}

/** Beside a bill that gives only their sum, every named tax would wrongly read as new. */
function compareTaxes(previous: Charges, current: Charges): StatementChange[] {
  return [previous, current].every(({taxes = [], taxCents}) => totalOf(taxes) === taxCents)
    ? compareAll(previous.taxes ?? [], current.taxes ?? [])
    : [{kind: 'changed', label: 'Taxes', deltaCents: current.taxCents - previous.taxCents}];
}

/** The differences, largest first and taxes last. They add up to the change in the total. */
export const changesBetween = (previous: Charges, current: Charges): StatementChange[] =>
  [...compareAll(previous.lineItems, current.lineItems), ...compareTaxes(previous, current)].filter(
    each => each.deltaCents !== 0,
  );
