import {randomUUID} from 'node:crypto';
import {readdirSync, renameSync, rmSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {addBankAccount} from '../../testing/bank';
import {openStorage} from '../src/storage';
import {MORNING} from './support/autopay';
import {backUp} from './support/backUp';
import {bankTools, march} from './support/bank';
import {cli} from './support/cli';
import {paymentTools} from './support/payments';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const {holder, validated, send, trade, tradeOn, recordsOf, answer, outbox} = bankTools(
  stack,
  world,
);

const {setOutage} = paymentTools(stack, world);

beforeEach(async () => {
  await tradeOn(22);
  await tradeOn(29);
  await stack.setTime(march(1));
});

async function collectOnDueDate() {
  await stack.setTime(MORNING);
  await stack.sweep();
}

test('a file written before a holiday weekend settles after it, in 94 ASCII characters a record', async () => {
  await holder('12345678901234567', {
    holderName: 'Łukasz Nguyễn-Weiß O’Brien de la Cruz',
    accountType: 'savings',
  });
  await holder('1234567', {holderName: '李小龍'});
  await stack.setTime('2027-05-28T20:30:00Z');
  const [file] = (await send()).files;
  const records = recordsOf(file.name);
  expect(records.filter(record => /^[ -~]{94}$/.test(record))).toHaveLength(10);
  expect(
    records.slice(0, 6).map(record => record.replace(/^(6.{38})\w{15}/, '$1<the reference>')),
  ).toEqual([
    '101 12345678010000000012705281630A094101SANDBOX BANK           CABLE ACCOUNT                  ',
    '5225CABLE ACCOUNT                       1000000001WEBPAYMENT   270301270601   1123456780000001',
    "638110000000123456789012345670000000000<the reference>LUKASZ NGUYEN-WEISS O'S 0123456780000001",
    '6281100000001234567          0000000000<the reference>ACCOUNT HOLDER        S 0123456780000002',
    '822500000200220000000000000000000000000000001000000001                         123456780000001',
    '9000001000001000000020022000000000000000000000000000000                                       ',
  ]);
  expect(statSync(path.join(outbox, file.name)).mode.toString(8)).toMatch(/600$/);
  expect((await send()).files).toEqual([]);
});

test('AutoPay goes as a recurring debit, and a second file that day has the next modifier', async () => {
  const person = await validated();
  await person.put('/v1/autopay', {methodId: person.methodId, consent: true});
  await collectOnDueDate();
  const [first] = (await send()).files;
  await person.pay(500, person.methodId);
  const [second] = (await send()).files;
  const marks = ({name}) => [recordsOf(name)[0][33], recordsOf(name)[2].slice(76, 78)];
  expect([marks(first), marks(second)]).toEqual([
    ['A', 'R '],
    ['B', 'S '],
  ]);
  await trade();
  expect(person.debited()).toEqual([12000, 500]);
});

test('four runs at once send each entry once', async () => {
  const person = await validated();
  for (const cents of [100, 200, 300]) {
    await person.pay(cents, person.methodId);
  }
  await times(4, async () => {
    const storage = await openStorage(stack.services.settings, stack.services.clock);
    await send(storage as any).finally(storage.db.close);
  });
  expect(readdirSync(outbox).filter(name => !name.endsWith('.ach'))).toEqual([]);
  expect((await send()).files).toEqual([]);
  await trade();
  expect(person.debited()).toEqual([100, 200, 300]);
});

test.each([
  ['with its draft opened and nothing recorded', 3, false],
  ['with its trace numbers taken', 3, true],
  ['with its entries recorded', 4, true],
  ['as its file gets its name', 5, false],
])('a run that dies %s loses and repeats nothing', async (_, fatalWrite, commits) => {
  const person = await validated();
  await person.pay(12000, person.methodId);
  let writes = 0;
  const die = () => Promise.reject(new Error('killed'));
  const {db} = stack.services;
  function write(work) {
    if (++writes !== fatalWrite) {
      return db.write(work);
    }
    return commits ? db.write(work).then(die) : db.write(tx => work(tx).then(die));
  }
  await expect(send({...stack.services, db: {...db, write}} as any)).rejects.toThrow('killed');
  await tradeOn(9);
  expect(person.entries().slice(1)).toMatchObject([
    {amountCents: 12000, effectiveOn: fatalWrite === 5 ? '2027-03-09' : '2027-03-10'},
  ]);
  expect(readdirSync(outbox).filter(name => !name.endsWith('.ach'))).toEqual([]);
});

test('a backup taken while a file is being filled sends none of its entries again', async () => {
  const person = await validated();
  await person.pay(100, person.methodId);
  // Another day's payment is another batch, which takes a transaction of its own.
  await stack.setTime(march(9));
  await person.pay(200, person.methodId);
  const {db} = stack.services;
  let writes = 0;
  let restore;
  async function write(work) {
    if (++writes === 5) {
      restore = await backUp(stack);
    }
    return db.write(work);
  }
  await send({...stack.services, db: {...db, write}} as any);
  await restore();
  await tradeOn(10);
  expect([await person.balance(), person.debited()]).toEqual([11700, [100, 200]]);
});

test('after a restore, what went out is back in the books and does not go again', async () => {
  const waiting = await validated();
  const lost = await validated();
  await stack.setTime(march(1));
  const unsaved = await holder();
  await stack.setTime(march(2));
  await waiting.pay(12000, waiting.methodId);
  const restore = await backUp(stack);
  await unsaved.pay(
    12000,
    await addBankAccount(unsaved, '24682468', {holderName: unsaved.holderName}),
  );
  const receipt = await lost.pay(12000, lost.methodId);
  await tradeOn(2);
  await tradeOn(8);

  await restore({restart: false});
  await stack.setTime(march(9));
  expect(await send()).toMatchObject({recovered: 5, files: []});
  for (const person of [waiting, lost, unsaved]) {
    expect([await person.balance(), person.debited()]).toEqual([0, [12000]]);
  }
  expect(await lost.pay(12000, lost.methodId, receipt.idempotencyKey)).toMatchObject({
    id: receipt.id,
    confirmationId: receipt.confirmationId,
    createdAt: expect.stringContaining('2027-03-02'),
    card: receipt.card,
  });
  // The bank rejects a trace number that it has seen.
  await lost.pay(700, lost.methodId);
  await trade();
  expect(lost.debited()).toEqual([12000, 700]);
});

test.each([
  ['sees the folder', true, false],
  ["has only the processor's notes", false, true],
  ['has neither', false, false],
])('a restored server that %s has no bill debited twice', async (_, seesFolder, seesNotes) => {
  const [automatic, byHand, inPart] = [await validated(), await validated(), await validated()];
  for (const person of [automatic, byHand, inPart]) {
    await person.put('/v1/autopay', {methodId: person.methodId, consent: true});
  }
  const restore = await backUp(stack);
  await byHand.pay(12000, byHand.methodId);
  await inPart.pay(5000, inPart.methodId);
  await collectOnDueDate();
  await trade();

  await restore({restart: false});
  renameSync(outbox, seesFolder ? outbox : `${outbox}-away`);
  if (!seesNotes) {
    jest.spyOn(stack.services.processor, 'listNotes').mockResolvedValue({page: [], next: null});
    jest.spyOn(stack.services.processor, 'readNotes').mockResolvedValue({});
  }
  await collectOnDueDate().finally(() => jest.restoreAllMocks());
  renameSync(seesFolder ? outbox : `${outbox}-away`, outbox);
  await tradeOn(16);
  expect([automatic, byHand, inPart].map(person => person.debited())).toEqual([
    [12000],
    [12000],
    [5000, 7000],
  ]);
  for (const person of [automatic, byHand, inPart]) {
    expect(await person.balance()).toBe(0);
  }
  expect((await byHand.told()).includes('had already covered it')).toBe(!seesFolder && !seesNotes);
});

test('AutoPay by card waits for a lost debit to come back, and its return finds it', async () => {
  const person = await validated();
  await person.put('/v1/autopay', {methodId: await person.addCard(), consent: true});
  const restore = await backUp(stack);
  await person.pay(12000, person.methodId);
  await trade();
  const charges = await world.charges();
  await restore({restart: false});
  await collectOnDueDate();
  expect([await person.balance(), await world.charges()]).toEqual([0, charges]);
  await restore({restart: false});
  expect(await answer({...person.entries().at(-1), code: 'R01'})).toMatchObject({returns: 1});
  expect(await person.balance()).toBe(12000);
});

test('a scheduled payment is debited once, through a processor outage and a restore', async () => {
  const person = await validated();
  const {methodId} = person;
  const request = {amountCents: 5000, methodId, date: '2027-03-15', idempotencyKey: randomUUID()};
  await person.post('/v1/scheduled-payments', request);
  await stack.sweep();
  const restore = await backUp(stack);
  await setOutage('down');
  await collectOnDueDate().finally(() => setOutage('none'));
  await trade();
  expect(person.entries().at(-1)).toMatchObject({amountCents: 5000, description: 'SCHEDULED'});
  await restore();
  await collectOnDueDate();
  await tradeOn(16);
  expect([await person.balance(), person.debited()]).toEqual([7000, [5000]]);
});

test('with no processor to ask, the command writes only into the whole folder, and with the right key', async () => {
  await holder();
  const environment = {...stack.environment, PAYMENTS_URL: ''};
  const run = (changes = {}) => cli(['bank', 'send', outbox], {...environment, ...changes});
  const damaged = path.join(outbox, 'damaged.ach');
  writeFileSync(damaged, 'half a file');
  expect(run()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('damaged.ach is damaged'),
  });
  rmSync(damaged);
  expect(run({BANK_DATA_KEY: 'f'.repeat(64)})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('cannot read 1 account number'),
  });
  expect(run()).toMatchObject({status: 0, stdout: expect.stringContaining('and 1 prenote')});
  expect(cli(['bank', 'send', `${outbox}-other`], environment)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('may lack earlier files'),
  });
});
