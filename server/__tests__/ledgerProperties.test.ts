import fc from 'fast-check';
import {addDays} from '#common/dates';
import {sumCents} from '#common/money';
import {withStack} from './support/stack';

const {world} = withStack();

const step = fc.record({
  kind: fc.constantFrom('statement', 'statement', 'pay', 'outside', 'adjust', 'reverse'),
  cents: fc.integer({min: 100, max: 20000}),
  negative: fc.nat(4).map(n => n === 0),
  month: fc.nat(3),
});

test('for any history, the balance is the sum of the ledger and of what really happened', async () => {
  const history = fc.asyncProperty(fc.array(step, {minLength: 4, maxLength: 14}), async steps => {
    const person = await world.subscriber();
    const methodId = await person.addCard();
    const today = await world.today();
    const totals = new Map<number, number>();
    const payments: {name: string; left: number}[] = [];
    let otherCents = 0;

    for (const [index, {kind, cents, negative, month}] of steps.entries()) {
      const signed = negative ? -cents : cents;
      const record = (path: string, body: object) =>
        world.admin.put(`${person.path}/${path}/r${index}`, body);
      const reversible = payments.find(payment => payment.left > 0);
      if (kind === 'statement') {
        const periodStart = addDays(today, -35 - 30 * month);
        await person.bill(signed, {periodStart, dueDate: addDays(periodStart, 49)});
        totals.set(month, signed);
      } else if (kind === 'pay') {
        payments.push({name: (await person.pay(cents, methodId)).confirmationId, left: cents});
      } else if (kind === 'outside') {
        await record('outside-payments', {amountCents: cents, paidOn: today});
        payments.push({name: `r${index}`, left: cents});
      } else if (kind === 'adjust') {
        await record('adjustments', {amountCents: signed, description: 'Adjustment'});
        otherCents += signed;
      } else if (reversible) {
        const amountCents = Math.min(cents, reversible.left);
        await record('reversals', {payment: reversible.name, amountCents, reason: 'refund'});
        reversible.left -= amountCents;
      }
    }

    const expected =
      sumCents([...totals.values()], cents => cents) +
      otherCents -
      sumCents(payments, each => each.left);
    const {account} = await person.get('/v1/home');
    const activity = (await person.get('/v1/activity')).items;
    expect(account.balanceCents).toBe(expected);
    expect(sumCents(activity, (entry: any) => entry.amountCents)).toBe(expected);
    expect(account.dueDate !== null).toBe(expected > 0);
    const statements = await person.statements();
    expect(sumCents(statements, (each: any) => each.remainingCents)).toBeLessThanOrEqual(
      Math.max(expected, 0),
    );
    for (const {changes, totalCents, previous} of statements.filter(each => each.previous)) {
      expect(sumCents(changes, (change: any) => change.deltaCents)).toBe(
        totalCents - previous.totalCents,
      );
    }
  });
  await fc.assert(history, {seed: 20270106, numRuns: 20});
});
