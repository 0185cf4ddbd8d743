import {appRoute} from '#common/appRoutes';
import type {Home} from '#common/home';
import type {HomeSection} from '../account/records/declarations';
import {requireActive, subscriberFinder} from '../account/records/subscriber';
import {type Feature, gather} from '../platform/feature';
import {route} from '../platform/http/route';

/** One query reads every feature's section. */
export function home(features: Feature[]): Feature {
  const sections = gather(features, 'homeSections') as Record<string, HomeSection<unknown>>;
  const parts = Object.entries(sections).map(([name, section]) => ({
    name,
    alias: `home_${name}`,
    ...section,
  }));
  const homeFinder = subscriberFinder(parts.flatMap(part => part.column?.as(part.alias) ?? []));
  return {
    routes: [
      route({
        ...appRoute('GET /v1/home'),
        summary: 'All that Home shows',
        access: 'accessToken',
        async handle({caller: {sessionId}}, services) {
          const subscriber = requireActive(await homeFinder(services)(sessionId));
          const columns = subscriber.account as unknown as Record<string, string | null>;
          const reply: Record<string, unknown> = {};
          for (const {name, alias, present} of parts) {
            reply[name] = present(columns[alias] ?? null, subscriber, services.settings);
          }
          return reply as Home;
        },
      }),
    ],
  };
}
