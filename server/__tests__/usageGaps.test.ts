import {addDays} from '#common/dates';
import {meteredSubscriber} from '../../testing/usage';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const metered = (amounts, plan = {}) => meteredSubscriber(world, amounts, plan);
const days = (count: number, amount) => Array(count).fill(amount);
const alertsOf = async person =>
  (await person.notices()).filter(notice => /allowance/.test(notice.title));

beforeEach(() => stack.setTime('2027-04-10T12:00:00-07:00'));

test.each([
  ['start', [...days(4, null), ...days(6, 40)], null],
  ['middle', [...days(3, 40), ...days(4, null), ...days(3, 40)], null],
  ['end', days(6, 40), '2027-04-05'],
])('days missing at the %s count as zero nowhere', async (_, amounts, silentSince) => {
  const person = await metered(amounts, {
    overage: {blockGb: 50, blockCents: 1000, capCents: 10000},
  });
  await person.earlierCycle(1, days(15, 40));
  expect(await person.usage()).toMatchObject({
    usedGb: 240,
    missingDays: 4,
    silentSince,
    dailyAverageGb: 40,
    previous: {usedGb: 600, dailyAverageGb: 40},
    forecast: {likelyGb: 1200, runsOutOn: '2027-04-24', dailyBudgetGb: 30, tooEarly: false},
    overage: {soFarCents: 0, likelyCents: 4000},
    insights: [],
  });
});

test('a meter that lacks only yesterday is not silent, and late readings fill the gap', async () => {
  const person = await metered(days(9, 40));
  expect(await person.usage()).toMatchObject({missingDays: 1, silentSince: null});
  await person.read(days(10, 40));
  expect((await person.usage()).missingDays).toBe(0);
});

test("today's part-day is marked, and is no whole day", async () => {
  const usage = await (await metered([...days(10, 40), 20])).usage();
  expect(usage).toMatchObject({usedGb: 420, dailyAverageGb: 40, missingDays: 0});
  expect(usage.days.filter(day => day.partial)).toMatchObject([{date: '2027-04-10'}]);
  expect(usage.forecast.likelyGb).toBeCloseTo(1200, 0);
});

test('a part-day stays one after later days have come, until it is sent again', async () => {
  const person = await metered([...days(10, 40), 20]);
  await stack.setTime('2027-04-12T12:00:00-07:00');
  await person.read([40], '2027-04-11');
  const usage = await person.usage();
  expect(usage.days.filter(day => day.partial)).toMatchObject([{date: '2027-04-10'}]);
  expect(usage.dailyAverageGb).toBe(40);
  expect(usage.forecast.likelyGb).toBeCloseTo(1200, 0);

  await person.read([20], '2027-04-10');
  expect((await person.usage()).days.filter(day => day.partial)).toEqual([]);
});

test('a range too wide to help is still given, and marked', async () => {
  const {forecast} = await (await metered([...days(5, null), 1, 1, 30, 1, 2])).usage();
  expect(forecast.tooEarly).toBe(true);
  expect(forecast.highGb).toBeGreaterThan(2 * forecast.lowGb);
});

test('a cycle is set against the one a year before', async () => {
  const person = await metered(days(10, 30));
  await person.earlierCycle(11, [1]);
  expect((await person.usage()).yearAgo).toBeNull();
  await person.earlierCycle(12, [10, null, 20]);
  const yearAgo = {cycleStart: addDays(person.cycleStart, -360), dailyAverageGb: 15};
  expect(await person.usage()).toMatchObject({yearAgo});
  expect(await person.get(`/v1/usage/cycles/${person.cycleStart}`)).toMatchObject({yearAgo});
});

test('a raised allowance retires the old alert, and its own thresholds alert once', async () => {
  const person = await metered([920]);
  await person.cycle(person.cycleStart, {allowanceGb: 2000});
  expect(await alertsOf(person)).toMatchObject([{read: true}]);
  expect((await person.notices())[0].body).toContain(
    'Earlier alerts were about your old allowance',
  );
  for (const gb of [1100, 1500, 1510, 1800]) {
    await person.read([gb]);
    await person.cycle(person.cycleStart, {allowanceGb: 2000});
  }
  expect((await alertsOf(person)).filter(alert => !alert.read)).toMatchObject([
    {title: expect.stringContaining('90%'), body: expect.stringContaining('1,800 of 2,000')},
    {title: expect.stringContaining('75%'), body: expect.stringContaining('1,500 of 2,000')},
  ]);
});

test('an allowance that changes and changes back repeats no alert', async () => {
  const person = await metered([920]);
  await person.cycle(person.cycleStart, {allowanceGb: 0});
  await person.cycle(person.cycleStart);
  expect(await alertsOf(person)).toHaveLength(1);
});

test('995 of 1,000 GB rounds to 100%, and the alert says what is left', async () => {
  expect(await alertsOf(await metered([995]))).toMatchObject([
    {title: 'You are close to 100% of your data allowance: 5 GB left'},
  ]);
});

test.each([
  [99, 0.05],
  [99.99, 0.0005],
])('with 900 and %d of 1,000 GB used, the daily budget is %d GB', async (last, dailyBudgetGb) => {
  const {forecast} = await (await metered([...days(9, 100), last])).usage();
  expect(forecast).toMatchObject({dailyBudgetGb, runsOutOn: '2027-04-10'});
});

test('no budget is offered when the missing days have probably used what is left', async () => {
  const {forecast} = await (await metered(days(8, 120))).usage();
  expect(forecast).toMatchObject({dailyBudgetGb: null, runsOutOn: '2027-04-10'});
});
