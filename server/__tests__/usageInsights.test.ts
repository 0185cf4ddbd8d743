import {existsSync} from 'node:fs';
import {meteredSubscriber} from '../../testing/usage';
import {INSIGHT_GUIDES} from '../src/service/usage/insights';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const days = (count: number, amount) => Array(count).fill(amount);
const over = days(30, 40);
const under = days(30, 30);

beforeEach(() => stack.setTime('2027-04-10T12:00:00-07:00'));

async function household(amounts, earlier = [], plan = {}) {
  const person = await meteredSubscriber(world, amounts, plan);
  for (const [index, each] of earlier.entries()) {
    await person.earlierCycle(index + 1, each);
  }
  return person;
}
const insightsOf = async (amounts, earlier = [], plan = {}) =>
  (await (await household(amounts, earlier, plan)).usage()).insights;

test.each([
  [
    'Upload jumped on Apr 3 and stayed up: a typical day went from 1 GB to 21 GB.',
    'high-upload',
    [...days(3, [20, 1]), ...days(7, [40, 21])],
    [days(30, [20, 1])],
  ],
  [
    'Your use rose from Apr 2: a typical day went from 20 GB to 50 GB.',
    'high-data-use',
    [20, 20, 50, null, ...days(6, 50), 2],
    [days(30, 20)],
  ],
  [
    '2 days (Apr 1, Apr 6) made up 83% of the data measured in this cycle.',
    'heavy-data-days',
    [5, 120, 5, 5, 5, 5, 80, 5, 5, 5],
    [],
  ],
  [
    'You went over your 1,000 GB allowance in 3 of the 4 cycles before this one.',
    'data-allowance',
    days(10, 35),
    [over, under, over, over],
  ],
])('%s', async (text, guideId, amounts, earlier) => {
  expect(await insightsOf(amounts, earlier)).toMatchObject([{text, guideId}]);
});

test.each([
  ['a long weekend', [...days(7, 20), ...days(3, 60)], [days(30, 20)]],
  ['upload that fell back', [...days(7, [30, 20]), ...days(3, [30, 1])], [days(30, [30, 1])]],
  ['upload that was not sent before', days(10, [30, 20]), [days(30, 30)]],
  ['upload that is no longer sent', [...days(6, [30, 20]), ...days(4, 30)], [days(30, [30, 1])]],
  ['readings after a gap', [...days(5, null), ...days(5, 30)], [days(10, 30)]],
  ['a tripling of very little', days(10, 0.9), [days(30, 0.3)]],
  ['a rise early in the cycle before', days(10, 50), [[...days(8, 20), ...days(22, 50)]]],
  ['no use at all', days(10, 0), [days(30, 0)]],
  ['going over that has stopped', days(10, 30), [under, under, over, over, over]],
])('nothing is said of %s', async (_, amounts, earlier) => {
  expect(await insightsOf(amounts, earlier)).toEqual([]);
});

test('a plan that has since been raised is not called outgrown', async () => {
  expect(await insightsOf(days(10, 40), [over, over, over], {allowanceGb: 1100})).toEqual([]);
});

test('three things are said at most', async () => {
  const amounts = [...days(4, [150, 20]), [2000, 20], ...days(5, [150, 20])];
  expect(await insightsOf(amounts, days(3, days(30, [40, 1])))).toMatchObject([
    {kind: 'upload_jump'},
    {kind: 'rise'},
    {kind: 'heavy_days'},
  ]);
});

test('a finished cycle says what stood out in it', async () => {
  const person = await household([5], [[400, ...days(29, 5)]]);
  expect((await person.get('/v1/usage/cycles/2027-03-01')).insights).toMatchObject([
    {text: '1 day (Mar 1) made up 73% of the data measured in this cycle.'},
  ]);
});

test('each kind has its guide in the starter library', () => {
  expect(Object.values(INSIGHT_GUIDES).filter(id => !existsSync(`help/${id}.md`))).toEqual([]);
});
