import type {Server} from 'node:http';
import type {z} from 'zod';
import type {ImportKind} from './csv/kind';
import type {ExportKind} from './exports/kind';
import type {Route} from './http/route';
import type {GaugeRule} from './metrics';
import type {Layouts} from './pdf/printer';
import type {Services} from './services';
import type {Settings} from './settings';
import type {Sweep} from './sweeps/sweep';
import type {Clock} from './time';

/** What features may act on, inside the transaction. The folder that raises an event adds it here. */
export interface Events {}

/** What one folder adds to the server. A folder that asks something of those above it adds a member. */
export interface Feature {
  routes?: Route[];
  /** Timed work, by name. */
  sweeps?: Record<string, Sweep>;
  /** Figures for `/metrics`, by name, without the `cable_` in front. */
  gauges?: Record<string, GaugeRule>;
  /** Its part of `Settings`. */
  settings?: z.ZodRawShape;
  /** Its part of `Services`. */
  services?(settings: Settings, clock: Clock): Partial<Services>;
  imports?: Record<string, ImportKind>;
  exports?: Record<string, ExportKind>;
  documents?: Layouts;
  on?: Partial<Events>;
  /** Runs once before the server answers. What it returns is called at shutdown. */
  start?(services: Services, http: Server): Promise<void | (() => void | Promise<void>)>;
}

/** Calls each feature's handler, in the list's order. */
export async function raise<Name extends keyof Events>(
  name: Name,
  ...details: Parameters<Events[Name]>
): Promise<void> {
  for (const feature of details[0].features) {
    const handler = feature.on?.[name] as ((...given: typeof details) => Promise<void>) | undefined;
    await handler?.(...details);
  }
}

/** One member of all the features, such as their import kinds, merged in the list's order. */
export const gather = <Member extends keyof Feature>(
  features: Feature[],
  member: Member,
): NonNullable<Feature[Member]> => Object.assign({}, ...features.map(feature => feature[member]));
