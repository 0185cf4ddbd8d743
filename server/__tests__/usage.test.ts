import {addDays, DAY, HOUR} from '#common/dates';
import {meteredSubscriber} from '../../testing/usage';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const metered = (amounts, plan = {}) => meteredSubscriber(world, amounts, plan);
const alerts = async person => (await person.notices()).map(notice => /\d+%/.exec(notice.title)[0]);

beforeEach(() => stack.setTime('2027-04-10T12:00:00-07:00'));

test.each([
  [744.99, 1000, 74, 'normal'],
  [745, 1000, 75, 'amber'],
  [894.99, 1000, 89, 'amber'],
  [895, 1000, 90, 'red'],
  [920, 1000, 92, 'red'],
  [1200, 1024, 117, 'red'],
  [2037, 250, 815, 'red'],
  [2037, 0, null, 'normal'],
])(
  '%d of %d GB is %p percent, %s, on Usage and on Home',
  async (usedGb, allowanceGb, percent, level) => {
    const person = await metered([usedGb], {allowanceGb});
    expect(await person.usage()).toMatchObject({usedGb, percent, level});
    expect((await person.get('/v1/home')).usage).toMatchObject({usedGb, percent, level});
  },
);

test('adjoining cycles lose no day, count none twice, and are judged by their own allowance', async () => {
  const person = await metered([]);
  await person.read(Array(59).fill(10), '2027-01-31');
  await person.cycle('2027-01-31', {cycleEnd: '2027-02-27', allowanceGb: 250});
  await expect(person.cycle('2027-02-27', {cycleEnd: '2027-03-30'})).rejects.toThrow('count twice');
  await person.cycle('2027-02-28', {cycleEnd: '2027-03-30', allowanceGb: 1024});
  expect((await person.usage()).cycles).toMatchObject([
    {usedGb: 310, percent: 30},
    {usedGb: 280, percent: 112},
  ]);
  expect(await person.get('/v1/usage/cycles/2027-02-28')).toMatchObject({
    days: {length: 31},
    previous: {usedGb: 280},
  });
  expect(await alerts(person)).toEqual([]);
});

test('a day with no reading is a gap, and a heavy day is marked', async () => {
  const {days, measuredThrough} = await (await metered([1, null, 0, 1.005, 2, 14])).usage();
  expect(days.slice(0, 7).map(day => day.gb)).toEqual([1, null, 0, 1.01, 2, 14, null]);
  expect(days.filter(day => day.heavy)).toMatchObject([{gb: 14}]);
  expect(measuredThrough).toMatch(/^2027-04-05T23:59/);
});

test('a day sent again replaces the old one; only the highest alert is sent, once', async () => {
  const person = await metered([910]);
  for (const gb of [800, 950, 995, 1500]) {
    await person.read([gb]);
  }
  expect([(await person.usage()).usedGb, await alerts(person)]).toEqual([1500, ['100%', '90%']]);
});

test.each([
  [{date: '2027-04-02', gb: -1}, 'days.1.gb'],
  [{date: '2027-04-02', gb: '4'}, 'days.1.gb'],
  [{date: '2027-04-11', gb: 1}, 'days.1.date'],
  [{date: '2027-02-30', gb: 1}, 'days.1.date'],
  [{date: '2027-04-01', gb: 1}, 'days.1.date'],
])('the reading %j is refused by name and changes nothing', async (bad, field) => {
  const person = await metered([5]);
  await expect(
    world.admin.put(`${person.path}/usage`, {days: [{date: '2027-04-01', gb: 9}, bad]}),
  ).rejects.toThrow(field);
  expect((await person.usage()).usedGb).toBe(5);
});

test('the forecast gives the day the allowance runs out, a daily budget and a capped overage', async () => {
  const person = await metered(Array(10).fill(60), {
    overage: {blockGb: 50, blockCents: 1000, capCents: 10000},
  });
  const {forecast, overage} = await person.usage();
  expect(forecast).toMatchObject({likelyGb: 1800, runsOutOn: '2027-04-16', dailyBudgetGb: 20});
  expect(forecast.lowGb).toBeGreaterThan(600);
  expect(forecast.highGb).toBeGreaterThan(1800);
  expect(overage).toMatchObject({soFarCents: 0, likelyCents: 10000});
});

test('a new account has no forecast at first; earlier cycles supply one and temper a burst', async () => {
  const person = await metered([10, 1, 1]);
  expect((await person.usage()).forecast).toBeNull();
  const before = addDays(person.cycleStart, -30);
  await person.cycle(before);
  await person.read(Array(30).fill(1), before);
  expect((await person.usage()).forecast.likelyGb).toBeLessThan(60);
});

test("sending today's reading again does not make the meter look fresher", async () => {
  const person = await metered([]);
  const measuredAfter = async (gb: number) => {
    await person.read([gb], '2027-04-10');
    await stack.advance(HOUR);
    return (await person.usage()).measuredThrough.slice(11, 13);
  };
  expect([await measuredAfter(4), await measuredAfter(4), await measuredAfter(5)]).toEqual([
    '12',
    '12',
    '14',
  ]);
});

test('a day that the meter left half measured is not taken for a whole one', async () => {
  const person = await metered(Array(8).fill(20));
  await world.admin.put(`${person.path}/usage`, {
    days: [{date: '2027-04-08', gb: 10}],
    measuredThrough: '2027-04-08T12:00:00-07:00',
  });
  expect((await person.usage()).forecast.likelyGb).toBeCloseTo(600, 1);
});

test('a change of plan is one account update, and the same plan again is none', async () => {
  const person = await metered([5]);
  await person.cycle(person.cycleStart);
  expect(await person.notices()).toEqual([]);
  await person.cycle(person.cycleStart, {downMbps: 1000});
  await person.cycle(person.cycleStart, {downMbps: 1000});
  expect(await person.notices()).toMatchObject([
    {type: 'account', body: expect.stringContaining('1000 Mbps down')},
  ]);
});

test('when no cycle covers today, the past still shows', async () => {
  const person = await metered([5]);
  await stack.advance(20 * DAY);
  expect(await person.usage()).toMatchObject({plan: null, cycles: [{usedGb: 5}]});
  expect((await person.get('/v1/home')).usage).toBeNull();
});
