import {screen, waitFor} from '@testing-library/react-native';
import {addDays} from '#common/dates';
import {meteredSubscriber} from '../testing/usage';
import {files} from './support/native/blobUtil';
import {phone, withServer} from './support/phone';

const {world} = withServer();

async function openUsage(amounts, plan = {}) {
  const person = await meteredSubscriber(world, amounts, plan);
  await phone.signIn(person);
  await phone.tap(/^Usage/);
  await phone.sees('Daily use (GB)');
  return person;
}

test('acceptance check 6: 920 of 1,000 GB shows 92% in red, also offline', async () => {
  await openUsage([900, 20]);
  await waitFor(async () => expect(await phone.stored()).toContain('measuredThrough'));
  await phone.setOnline(false);
  await phone.launch();
  await phone.tap(/^Usage/);
  await phone.sees('Daily use (GB)');
  await phone.sees(/^Last updated/);
  expect(screen.getAllByText('92%').at(-1)).toHaveStyle({color: '#DC2626'});
});

test('past the allowance, the excess shows and the bar stays in its track', async () => {
  await openUsage([1200], {allowanceGb: 1024});
  await phone.sees('176 GB over');
  expect(screen.getAllByLabelText(/^117% used/).at(-1).children[0]).toHaveStyle({width: '100%'});
});

test.each([[[]], [[3]], [[0, 0, 0]]])(
  'an unlimited plan with the days %j draws, with no percent',
  async amounts => {
    await openUsage(amounts, {allowanceGb: 0});
    await phone.sees('Unlimited');
    await phone.lacks(/%|NaN/);
  },
);

test('a past cycle opens to its figures and table, and exports as CSV', async () => {
  const person = await meteredSubscriber(world, [1]);
  const [last, before] = [-30, -60].map(days => addDays(person.cycleStart, days));
  await person.cycle(last);
  await person.cycle(before);
  await person.read([10, null, 30], last);
  await person.read([5], before);
  await phone.signIn(person);
  await phone.menu('Usage');
  await phone.tap(/: 40 GB, 4%, 28 days missing$/);
  for (const words of ['20 GB', /, 30 GB$/, '15 GB a day more', '960 GB unused', 'not reported']) {
    await phone.sees(words);
  }
  await phone.tap('Export');
  await waitFor(() =>
    expect(String([...files.values()])).toContain(
      `${last},10.00,\r\n${addDays(last, 1)},,not reported`,
    ),
  );
});

test('995 of 1,000 GB has 5 GB left, and a small budget is never 0 GB a day', async () => {
  await openUsage([...Array(9).fill(100), 95]);
  await phone.sees('5 GB left');
  await phone.sees('Use under 250 MB a day to stay inside');
  await phone.lacks(/Nothing left|used up|\b0\sGB a day/);
});

test('missing days and a silent meter are said, and the forecast allows for them', async () => {
  await openUsage(Array(8).fill(40));
  await phone.sees(/^2 days missing/);
  await phone.sees(/^The meter has been silent since/);
  await phone.sees('1,200 GB');
});

test('a range too wide to help is too early to tell, with no date or charge guessed', async () => {
  await openUsage([...Array(5).fill(null), 5, 5, 400, 5, 5], {
    overage: {blockGb: 50, blockCents: 1000, capCents: 10000},
  });
  await phone.sees('Too early to tell');
  await phone.lacks(/Probably between|On pace|Estimated overage/);
});

test("upload shows apart in the day's detail and the export, and today is a part-day", async () => {
  const {cycleStart} = await openUsage([[10, 2.5], ...Array(9).fill(10), 4]);
  await phone.tap('Day by day');
  await phone.sees('7.5 GB download, 2.5 GB upload');
  await phone.sees('4 GB, part of the day');
  await phone.tap('Export');
  await waitFor(() =>
    expect(String([...files.values()])).toContain(
      `date,gb,note,download_gb,upload_gb\r\n${cycleStart},10.00,,7.50,2.50\r\n${addDays(cycleStart, 1)},10.00,,,\r\n`,
    ),
  );
});

test('what stands out leads to its guide', async () => {
  await openUsage([...Array(5).fill(10), ...Array(5).fill(30)]);
  await phone.tap(/^Your use rose from/);
  await phone.sees('What is using so much data?');
});

test('3, 6 or 12 cycles show, and two that start in one month have different names', async () => {
  const person = await meteredSubscriber(world, [1]);
  for (let cyclesAgo = 1; cyclesAgo <= 10; cyclesAgo += 1) {
    await person.earlierCycle(cyclesAgo, [cyclesAgo]);
  }
  await person.cycle('2020-03-01', {cycleEnd: '2020-03-14'});
  await person.cycle('2020-03-15', {cycleEnd: '2020-04-13'});
  await phone.signIn(person);
  await phone.menu('Usage');
  await phone.sees('Last 6 cycles');
  for (const count of [3, 12]) {
    await phone.tap(`${count} cycles`, 'radio');
    await phone.sees(`Last ${count} cycles`);
  }
  await phone.sees('Mar 1 to Mar 14, 2020');
  await phone.sees('Mar 15 to Apr 13, 2020');
});
