import type {Feature} from '../../../platform/feature';
import type {GaugeRule} from '../../../platform/metrics';
import {dueCharges} from './dueCharges';
import {asRuns, type AutomaticKind} from './kind';

const waitingCharges = ({table}: AutomaticKind): GaugeRule => ({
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
export const collecting = (kind: AutomaticKind, own: Feature): Feature => ({
  ...own,
  automaticKind: kind,
  sweeps: {...own.sweeps, [`${kind.origin}Charges`]: dueCharges(kind)},
  gauges: {...own.gauges, [`${kind.origin}_waiting`]: waitingCharges(kind)},
});
