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
  await phone.tap(/: 40 GB, 4%$/);
  for (const words of ['20 GB', /, 30 GB$/, '15 GB a day more', 'not reported']) {
    await phone.sees(words);
  }
  await phone.tap('Export');
  await waitFor(() =>
    expect(String([...files.values()])).toContain(
      `${last},10.00,\r\n${addDays(last, 1)},,not reported`,
    ),
  );
});
