import type {Server} from 'node:http';
import type {Route} from './http/route';
import type {GaugeRule} from './operation/metrics';
import type {Services} from './services';
import type {Sweep} from './sweeps/sweep';

/** What one domain adds to the server. */
export interface Feature {
  routes?: Route[];
  /** Timed work, by name. */
  sweeps?: Record<string, Sweep>;
  /** Figures for `/metrics`, by name, without the `cable_` in front. */
  gauges?: Record<string, GaugeRule>;
  /** Runs once before the server answers. What it returns is called at shutdown. */
  start?(services: Services, http: Server): Promise<void | (() => void | Promise<void>)>;
}
