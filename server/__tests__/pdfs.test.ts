import {pdfPages} from '../../testing/pdfText';
import {CARDS} from '../../testing/world';
import {withStack} from './support/stack';

const {stack, world} = withStack({
  settings: {STATEMENT_NOTICES: 'Franchise authority: City Hall.|Disputes: PO Box 9.'},
});

test('a statement shows the previous balance, payments, groups, taxes and notices', async () => {
  await stack.setTime('2026-12-05T12:00:00-08:00');
  const person = await world.subscriber({name: 'Łukasz Nguyễn'});
  await person.bill(10000, {periodStart: '2026-11-01'});
  await person.pay(7000, await person.addCard());
  const lineItems = [
    {group: 'Internet', label: 'Internet 500', amountCents: 6500},
    {
      group: 'TV',
      label: '<b>TV</b> (Essentials)',
      amountCents: 3500,
      explanation: 'Forty channels.',
    },
    {group: 'Internet', label: 'Modem rental', amountCents: 1400},
  ];
  const {pdfUrl} = await person.bill(0, {periodStart: '2026-12-01', lineItems, taxCents: 600});
  const reply = await person.send('GET', pdfUrl);
  expect(reply.headers.get('content-type')).toBe('application/pdf');
  const [text, ...otherPages] = pdfPages(reply.body);
  expect(otherPages).toEqual([]);
  for (const phrase of [
    'Łukasz Nguyễn',
    'Previous balance $100.00',
    'Payment with Visa •••• 4242, Dec 5 -$70.00',
    'New charges $120.00',
    'Amount due $150.00',
    'Internet $79.00',
    '<b>TV</b> (Essentials)',
    'Forty channels.',
    'Taxes $6.00',
    'Franchise authority: City Hall.',
    'Disputes: PO Box 9.',
  ]) {
    expect(text).toContain(phrase);
  }
});

test('200 lines run on to numbered pages, and none is lost', async () => {
  const person = await world.subscriber();
  const lineItems = Array.from({length: 200}, (_, n) => ({
    label: `Call ${n} to Kraków`,
    amountCents: 10,
  }));
  const pages = pdfPages(await person.get((await person.bill(0, {lineItems})).pdfUrl));
  expect(pages.join('\n').match(/Call \d+ to Kraków \$0\.10/g)).toHaveLength(200);
  expect(pages[1]).toContain('New charges (continued)');
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
});

test('a completed payment has a receipt, and a failed one has none', async () => {
  const person = await world.debtor();
  const {id, confirmationId} = await person.pay(12000, person.methodId);
  const [text] = pdfPages(await person.get(`/v1/payments/${id}/pdf`));
  expect(text).toContain(`Confirmation ID ${confirmationId}`);
  const failed = await person.pay(500, await person.addCard(CARDS.declined));
  expect((await person.send('GET', `/v1/payments/${failed.id}/pdf`)).status).toBe(409);
});

test('wherever the first page ends, the total keeps the line above it', async () => {
  const totalPages = new Set<number>();
  for (let count = 10; count < 20; count += 1) {
    const person = await world.subscriber();
    const {id} = await person.bill(0, {
      lineItems: Array(count).fill({label: 'Movie', amountCents: 100}),
      taxes: [{label: 'Sales tax', amountCents: 50}],
      taxCents: 50,
    });
    const pages = pdfPages(await person.get(`/v1/statements/${id}/pdf`));
    const page = pages.findIndex(text => text.includes('Total new charges'));
    expect(pages[page]).toContain('Sales tax');
    totalPages.add(page);
  }
  expect([...totalPages]).toEqual([0, 1]);
});
