import {addDays} from '#common/dates';
import type {World} from './world';

export const PLAN = {name: 'Internet 500', downMbps: 500, upMbps: 20, allowanceGb: 1000};

/** A subscriber ten days into a 30-day cycle, with these readings from its first day. */
export async function meteredSubscriber(world: World, amounts: (number | null)[], plan = {}) {
  const person = await world.subscriber();
  const cycleStart = addDays(await world.today(), -10);
  const cycle = (start: string, facts = {}) =>
    world.admin.put(`${person.path}/cycles/${start}`, {
      ...PLAN,
      cycleEnd: addDays(start, 29),
      ...facts,
    });
  const read = (gbs: (number | null)[], start = cycleStart) =>
    world.admin.put(`${person.path}/usage`, {
      days: gbs.flatMap((gb, day) => (gb === null ? [] : {date: addDays(start, day), gb})),
    });
  await cycle(cycleStart, plan);
  await read(amounts);
  return {...person, cycleStart, cycle, read, usage: () => person.get('/v1/usage')};
}
