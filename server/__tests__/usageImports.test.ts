import {addDays} from '#common/dates';
import {importer} from '../../testing/imports';
import {meteredSubscriber, PLAN} from '../../testing/usage';
import {importKinds} from '../src/features';
import {Findings} from '../src/platform/csv/kind';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const metered = (amounts, plan = {}) => meteredSubscriber(world, amounts, plan);
const USAGE = 'account_number,date,gb,upload_gb\n';
const CYCLES = 'account_number,cycle_start,cycle_end,name,down_mbps,up_mbps,allowance_gb\n';

beforeEach(() => stack.setTime('2027-04-10T12:00:00-07:00'));

test('upload is part of the total, by route and by file, and unknown where it is not sent', async () => {
  const [byRoute, byFile] = [await metered([[10, 2.5], 7, [3, 0]]), await metered([])];
  const rows = ['2027-04-02,3,0', '2027-03-31,10,2.5', '2027-04-01,7,'];
  await importer(stack).load(
    'usage',
    USAGE + rows.map(row => `${byFile.accountNumber},${row}\n`).join(''),
  );
  const usage = await byRoute.usage();
  expect(usage.usedGb).toBe(20);
  expect(usage.days.slice(0, 3).map(day => day.uploadGb)).toEqual([2.5, null, 0]);
  expect(await byFile.usage()).toEqual(usage);
});

test('a day sent again keeps its upload only while its total stands', async () => {
  const person = await metered([[10, 4]]);
  const after = async amount => {
    await person.read([amount]);
    const {usedGb, days} = await person.usage();
    return [usedGb, days[0].uploadGb];
  };
  expect([await after([10, 5]), await after(10), await after(3)]).toEqual([
    [10, 5],
    [10, 5],
    [3, null],
  ]);
});

test('more upload than total is refused by name, by route and by file', async () => {
  const person = await metered([5]);
  await expect(person.read([[9, 9.5]])).rejects.toThrow('days.0.uploadGb');
  expect(
    await importer(stack).upload('usage', `${USAGE}${person.accountNumber},2027-03-31,9,9.5`),
  ).toMatchObject({faults: [{line: 2, column: 'upload_gb'}]});
  expect((await person.usage()).usedGb).toBe(5);
});

test('one file may shorten a cycle and start the next, and the days follow', async () => {
  const overage = {blockGb: 50, blockCents: 1000, capCents: 10000};
  const [split, raised] = [await metered(Array(10).fill(10)), await metered([920], {overage})];
  const file = `${CYCLES}${split.accountNumber},2027-04-04,2027-05-03,Internet 500,500,20,60
${split.accountNumber},2027-03-31,2027-04-03,Internet 500,500,20,1000
${raised.accountNumber},2027-03-31,2027-04-29,Internet 500,500,20,1200`;
  await importer(stack).load('cycles', file);
  await importer(stack).load('cycles', file);
  expect(await split.usage()).toMatchObject({usedGb: 60, cycles: [{usedGb: 40}]});
  expect(await raised.usage()).toMatchObject({usedGb: 920, percent: 77, overage});
  expect((await raised.notices()).map(notice => notice.title)).toEqual([
    'You have reached 75% of your data allowance',
    'Your Internet plan has changed',
    'You have reached 90% of your data allowance',
  ]);
});

test.each([
  ['usage', (index: number) => ({date: addDays('2027-04-01', index), gb: 300})],
  [
    'cycles',
    (index: number) => ({
      ...PLAN,
      allowanceGb: 600,
      cycleStart: '2027-03-31',
      cycleEnd: addDays('2027-04-15', index),
    }),
  ],
])('a batch of %s takes as many queries for 8 accounts as for 1', async (name, rowOf) => {
  const kind = importKinds[name];
  async function queriesFor(count: number) {
    const people = [];
    while (people.length < count) {
      people.push(await metered([500]));
    }
    const groups = people.map(({accountNumber}, index) => ({
      key: accountNumber,
      rows: [{line: index + 2, accountNumber, ...rowOf(index)}],
    }));
    const {db, clock, features} = stack.services;
    const queries = await db.write(async tx => {
      const spy = jest.spyOn(Object.getPrototypeOf(tx.getExecutor()), 'executeQuery');
      await kind.write(groups, {tx, now: clock(), features, findings: new Findings(kind.columns)});
      const {length} = spy.mock.calls;
      spy.mockRestore();
      return length;
    });
    for (const person of people) {
      expect((await person.notices())[0].title).toContain('75%');
    }
    return queries;
  }
  const forOne = await queriesFor(1);
  expect(forOne).toBeGreaterThan(0);
  expect(await queriesFor(8)).toBe(forOne);
});
