import {importer} from '../../testing/imports';
import {Findings} from '../src/platform/csv/kind';
import {devicesImport} from '../src/service/equipment/devicesImport';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const HEADER = 'account_number,mac,type,model,online,removed\n';
const macOf = (index: number) => `02:00:00:00:AB:${String(index).padStart(2, '0')}`;

test('a batch takes as many queries for 16 accounts as for 2', async () => {
  async function queriesFor(count: number) {
    const groups = [];
    for (let index = 0; index < count; index += 1) {
      const {accountNumber, path} = await world.account();
      const device = {type: 'modem', model: 'Old', online: true};
      await world.admin.put(`${path}/devices/${macOf(0)}`, device);
      await world.admin.put(`${path}/devices/${macOf(1)}`, device);
      const rows = [0, 1, 2].map(at => ({
        ...device,
        line: at,
        mac: macOf(at),
        model: 'New',
        removed: at === 0,
      }));
      groups.push({key: accountNumber, rows});
    }
    const {db, settings, features, clock} = stack.services;
    return db.write(async tx => {
      const queries = jest.spyOn(tx.getExecutor(), 'executeQuery');
      const findings = new Findings(devicesImport.columns);
      await devicesImport.write(groups, {tx, settings, features, findings, now: clock()});
      return queries.mock.calls.length;
    });
  }
  expect([await queriesFor(2), await queriesFor(16)]).toEqual([9, 9]);
});

test('a full account can swap a device, and is refused one more, as by the route', async () => {
  const {load, upload} = importer(stack);
  const person = await world.subscriber();
  const row = (index: number, removed = '') =>
    `${person.accountNumber},${macOf(index)},modem,M,yes,${removed}\n`;
  await load('devices', HEADER + Array.from({length: 50}, (_, index) => row(index)).join(''));
  await load('devices', HEADER + row(50) + row(0, 'yes'));
  const {items} = await person.get('/v1/devices');
  expect([items.length, items[0].mac, items[49].mac]).toEqual([50, macOf(1), macOf(50)]);
  expect((await upload('devices', HEADER + row(51))).faults).toEqual([
    {line: 2, column: 'mac', message: 'An account has at most 50 devices.'},
  ]);
  await expect(world.admin.put(`${person.path}/devices/${macOf(51)}`, items[0])).rejects.toThrow(
    'at most 50 devices',
  );
});
