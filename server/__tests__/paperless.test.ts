import {DAY} from '#common/dates';
import {PAPERLESS_CONSENT} from '#common/paperless';
import {startSmtpServer} from '../../testing/smtpServer';
import {PASSWORD} from '../../testing/world';
import {bookkeeping, monthly} from './support/books';
import {nightFolders} from './support/nightFolder';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const household = bookkeeping(stack, world);
const folderOf = nightFolders(stack);

// smtp-server warns that its built-in certificate is for tests only.
jest.spyOn(console, 'error').mockImplementation(() => {});

const ON = {enrolled: true, consent: true};
const choose = async (person, body: object) =>
  (await person.send('PUT', '/v1/paperless', body)).body;
const exported = async ({accountNumber}) =>
  (await world.admin.get('/exports/paperless')).items.filter(
    item => item.accountNumber === accountNumber,
  );
const billsMailedTo = async ({email}) =>
  (await world.mailTo(email))
    .map(mail => mail.subject)
    .filter(subject => /statement/.test(subject));

test('it needs consent and a confirmed email', async () => {
  const person = await world.subscriber({confirmed: false});
  expect(await choose(person, {enrolled: true})).toMatchObject({
    status: 400,
    errors: [{field: 'consent'}],
  });
  expect(await choose(person, ON)).toMatchObject({status: 409, code: 'email_unconfirmed'});
  expect(await exported(person)).toEqual([]);
});

test('each consent and withdrawal is exported once, however often it is sent', async () => {
  const person = await household();
  await times(3, () => choose(person, ON));
  expect(await person.get('/v1/paperless')).toMatchObject({enrolled: true, since: '2027-04-10'});
  await times(3, () => choose(person, {enrolled: false}));
  expect(await exported(person)).toMatchObject([
    {enrolled: true, email: person.email, wording: PAPERLESS_CONSENT},
    {enrolled: false, reason: 'subscriber'},
  ]);
});

test('its bills are mailed with every toggle off, even one that a load brings past due', async () => {
  const person = await household();
  await person.put('/v1/notification-prefs', {
    appointment: false,
    account: false,
    billing: false,
    dueDate: false,
  });
  await person.statement(monthly(4, 6500));
  expect(await billsMailedTo(person)).toEqual([]);
  await choose(person, ON);
  await stack.setTime('2027-05-25T12:00:00-07:00');
  const rows = ['03', '05'].map(
    month =>
      `${person.accountNumber},2027-${month}-01,2027-${month}-01,2027-${month}-28,2027-${month}-20,65,Internet,65`,
  );
  await folderOf({
    'statements.csv': `account_number,issued_on,period_start,period_end,due_date,total,label,amount\n${rows.join('\n')}\n`,
  }).load();
  expect(await billsMailedTo(person)).toEqual(['Your May statement is ready']);
});

test.each([
  ['login_removed', person => world.admin.delete(`${person.path}/login`)],
  ['account_inactive', person => person.update({status: 'closed'})],
  ['email_unconfirmed', person => person.update({contactEmail: 'other@example.com'})],
])('paper resumes for %s', async (reason, happen) => {
  const person = await world.subscriber({confirmed: false});
  await person.update({contactEmail: person.email});
  await choose(person, ON);
  await person.update({name: 'Pat Sample'});
  await happen(person);
  expect(await exported(person)).toMatchObject([{enrolled: true}, {enrolled: false, reason}]);
});

test('paper resumes when the mailbox refuses the bill, and not when another address refuses a code', async () => {
  const person = await household();
  await choose(person, ON);
  await stack.sweep();
  const smtp = await startSmtpServer();
  smtp.answers.recipient = () => '550 5.1.1 No such user here';
  await stack.restart({SMTP_URL: smtp.url()});
  try {
    await person.post('/v1/email-changes', {email: 'typo@example.com', password: PASSWORD});
    await stack.sweep();
    expect(await exported(person)).toHaveLength(1);
    await person.statement(monthly(4, 6500));
    await stack.sweep();
  } finally {
    await stack.restart();
    await smtp.close();
  }
  expect((await exported(person))[1]).toMatchObject({enrolled: false, reason: 'mail_refused'});
  expect(await person.get('/v1/paperless')).toMatchObject({
    enrolled: false,
    endedFor: 'mail_refused',
  });
  expect((await person.notices())[0].title).toBe('Your bills will come on paper');
});

const UNREACHED = {enrolled: false, reason: 'mail_refused'};

test("paper resumes when a bill's mail expires unsent, and not when another notice's does", async () => {
  const [billed, other] = [await household(), await household()];
  await Promise.all([choose(billed, ON), choose(other, ON)]);
  await billed.statement(monthly(4, 6500));
  await stack.advance(3 * DAY);
  await stack.sweep();
  expect([(await exported(billed))[1], (await exported(other)).length]).toMatchObject([
    UNREACHED,
    1,
  ]);
});

test('paper resumes when a bounce is reported later', async () => {
  const person = await household();
  await choose(person, ON);
  for (const email of ['nobody@example.com', person.email.toUpperCase(), person.email]) {
    await world.admin.post('/bounces', {email});
  }
  expect(await exported(person)).toMatchObject([{enrolled: true}, UNREACHED]);
});

test('with no such report, it resumes once a bill is 30 days overdue and its notice unread', async () => {
  const people = [await household(), await household(), await household()];
  const [silent, reader, payer] = people;
  for (const person of people) {
    await choose(person, ON);
    await person.statement(monthly(4, 6500));
  }
  await reader.put('/v1/notifications/read', {through: (await reader.notices())[0].id});
  await payer.pay(6500, await payer.addCard());
  await stack.setTime('2027-06-10T12:00:00-07:00');
  await Promise.all(people.map(person => person.statement(monthly(6, 6500))));
  expect((await exported(silent))[1]).toMatchObject(UNREACHED);
  expect([(await exported(reader)).length, (await exported(payer)).length]).toEqual([1, 1]);
});
