import fc from 'fast-check';
import {bookkeeping} from './support/books';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const household = bookkeeping(stack, world);

const amount = fc.integer({min: 10, max: 200}).map(dollars => dollars * 100);
const day = fc.integer({min: 2, max: 27}).map(number => String(number).padStart(2, '0'));
const month = fc.record({
  billed: amount,
  fate: fc.constantFrom('stands', 'corrected', 'reissued', 'voided', 'supplemented'),
  changed: amount,
  changedOn: day,
  fee: fc.constantFrom('none', 'alone', 'byLabel', 'byReference'),
  isCredit: fc.boolean(),
  feeOn: day,
  paid: amount,
  paidOn: day,
  reversal: fc.constantFrom('none', 'none', 'refund', 'misapplied', 'undone'),
});

const HEADERS = {
  statements:
    'invoice_number,replaces,revised_at,void,issued_on,period_start,period_end,due_date,total,label,amount,reference',
  adjustments: 'reference,posted_on,amount,description',
  payments: 'reference,paid_on,amount,channel',
  reversals: 'reference,payment,amount,reason,reversed_on,void',
};

/** Three months as one small file for each record, and the balance that they come to. */
function recordsOf(months) {
  const records: [kind: keyof typeof HEADERS, rows: string[]][] = [];
  let balanceCents = 0;
  months.forEach(
    ({billed, fate, changed, changedOn, fee, isCredit, feeOn, paid, paidOn, reversal}, at) => {
      const [now, next] = [`2027-0${at + 1}`, `2027-0${at + 2}`];
      const feeCents = fee === 'none' ? 0 : (isCredit ? -1 : 1) * (501 + at);
      const billedFee = fee.startsWith('by') ? feeCents : 0;
      const bill = (head: string, cents: number, issuedOn = `${next}-01`, feeLine = billedFee) => {
        const facts = `${head},,${issuedOn},${now}-01,${now}-28,${next}-20,${(cents + feeLine) / 100}`;
        const feeRow = `${facts},Service visit,${feeLine / 100},${fee === 'byReference' ? `F${at}` : ''}`;
        records.push([
          'statements',
          [`${facts},Internet,${cents / 100},`, ...(feeLine ? [feeRow] : [])],
        ]);
      };
      bill(`I${at},,`, billed);
      if (fate === 'corrected') {
        bill(`I${at},,${next}-${changedOn}`, changed);
      } else if (fate === 'reissued') {
        bill(`R${at},I${at},`, changed, `${next}-${changedOn}`);
      } else if (fate === 'supplemented') {
        bill(`S${at},,`, changed, `${next}-${changedOn}`, 0);
      } else if (fate === 'voided') {
        records.push(['statements', [`I${at},,${next}-${changedOn},yes,,,,,,,,`]]);
      }
      if (feeCents) {
        records.push(['adjustments', [`F${at},${now}-${feeOn},${feeCents / 100},Service visit`]]);
      }
      records.push(['payments', [`P${at},${next}-${paidOn},${paid / 100},mail`]]);
      if (reversal !== 'none') {
        const row = `V${at},P${at},${paid / 100},${reversal === 'undone' ? 'chargeback' : reversal},${next}-28`;
        records.push(['reversals', [`${row},`]]);
        records.push(['reversals', [`${row},${reversal === 'undone'}`]]);
      }
      balanceCents += {
        stands: billed,
        corrected: changed,
        reissued: changed,
        voided: 0,
        supplemented: billed + changed,
      }[fate];
      balanceCents += feeCents - (reversal === 'none' || reversal === 'undone' ? paid : 0);
    },
  );
  return {records, balanceCents};
}

/** All that a subscriber can read of the books, without IDs or the count of copies that arrived. */
async function booksAfter(records) {
  const person = await household();
  for (const [kind, rows] of records) {
    expect(await person.file(kind, HEADERS[kind], rows)).toMatchObject({dryRun: false});
  }
  const statements = await person.statements();
  const pdf = statements[0] ? await person.pdfOf(statements[0]) : '';
  return {
    balanceCents: await person.balance(),
    held: await person.held(),
    billing: await person.billing(),
    statements: statements.map(each => ({...each, id: 0, accountId: 0, pdfUrl: 0, revision: 0})),
    activity: (await person.activity())
      .map(entry => `${entry.date} ${entry.description} ${entry.amountCents}`)
      .sort(),
    pdf: /Account summary.*Total new charges/s.exec(pdf)?.[0],
  };
}

test('any order and repetition of the same records gives the same books', async () => {
  await stack.setTime('2027-05-05T12:00:00-07:00');
  const sameBooks = fc.asyncProperty(
    fc.array(month, {minLength: 3, maxLength: 3}),
    fc.gen(),
    async (months, draw) => {
      const {records, balanceCents} = recordsOf(months);
      const repeated = [...records, ...draw(fc.subarray, records)];
      const inOrder = await booksAfter(records);
      expect(inOrder).toMatchObject({balanceCents, held: []});
      expect(
        await booksAfter(draw(fc.shuffledSubarray, repeated, {minLength: repeated.length})),
      ).toEqual(inOrder);
    },
  );
  await fc.assert(sameBooks, {
    seed: 20270109,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 15),
    endOnFailure: true,
  });
}, 600_000);
