import {type BillRow, type BillSection, everyRowOf} from '#common/billLayout';
import type {BillQuestion} from '#common/billQuestions';

/**
 * Gives the questions of a row, or with no row those of the whole bill. A question follows its
 * line through a correction of the amount, and goes to the whole bill if the line is taken off.
 */
export function placeQuestions(questions: BillQuestion[], sections: BillSection[]) {
  const rows = everyRowOf(sections);
  const places = questions.map(({label, amountCents}) => {
    const named = rows.filter(row => row.label === label);
    return named.length === 1 ? named[0] : named.find(row => row.amountCents === amountCents);
  });
  return (row?: BillRow) => questions.filter((_, at) => places[at] === row);
}
