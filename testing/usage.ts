import {addDays} from '#common/dates';
import type {World} from './world';

export const PLAN = {name: 'Internet 500', downMbps: 500, upMbps: 20, allowanceGb: 1000};

/** A day's total, its total and upload, or no reading. */
type Amount = number | [gb: number, uploadGb: number] | null;

/** A subscriber ten days into a 30-day cycle, with these readings from its first day. */
export async function meteredSubscriber(world: World, amounts: Amount[], plan = {}) {
  const person = await world.subscriber();
  const cycleStart = addDays(await world.today(), -10);
  const cycle = (start: string, facts = {}) =>
    world.admin.put(`${person.path}/cycles/${start}`, {
      ...PLAN,
      cycleEnd: addDays(start, 29),
      ...facts,
    });
  const read = (gbs: Amount[], start = cycleStart) =>
    world.admin.put(`${person.path}/usage`, {
      days: gbs.flatMap((amount, day) => {
        const [gb, uploadGb] = [amount].flat();
        return gb === null ? [] : {date: addDays(start, day), gb, uploadGb};
      }),
    });
  async function earlierCycle(cyclesAgo: number, gbs: Amount[], facts = {}) {
    const start = addDays(cycleStart, -30 * cyclesAgo);
    await cycle(start, facts);
    await read(gbs, start);
  }
  await cycle(cycleStart, plan);
  await read(amounts);
  return {...person, cycleStart, cycle, read, earlierCycle, usage: () => person.get('/v1/usage')};
}
