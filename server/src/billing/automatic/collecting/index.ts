import type {Feature} from '../../../platform/feature';
import type {GaugeRule} from '../../../platform/metrics';
import {dueCharges} from './collect';
import {asRuns, type Collector} from './collector';
import {endedMandates} from './endings';
import {checkAllMandates, restoredMandates, sinceLastRestore} from './restores';

const waitingCharges = ({table}: Collector): GaugeRule => ({
  help: 'Charges of this kind that are due and held up, by what they wait for.',
  label: 'reason',
  async read({db}) {
    const rows = await asRuns(db.read)
      .selectFrom(table)
      .select(eb => ['waitingFor', eb.fn.countAll<number>().as('count')])
      .where('waitingFor', 'is not', null)
      .groupBy('waitingFor')
      .execute();
    return Object.fromEntries(rows.map(row => [row.waitingFor, row.count]));
  },
});

/** A feature with all that makes its runs be charged, once each. */
export const collecting = (collector: Collector, own: Omit<Feature, 'start'>): Feature => ({
  ...own,
  collector,
  sweeps: {
    ...own.sweeps,
    [`${collector.origin}Restores`]: restoredMandates(collector),
    [`${collector.origin}Charges`]: dueCharges(collector),
    endedMandates,
  },
  gauges: {...own.gauges, [`${collector.origin}_waiting`]: waitingCharges(collector)},
  on: {...own.on, reconciled: services => checkAllMandates(services, collector)},
  async start(services) {
    await sinceLastRestore(services);
  },
});
