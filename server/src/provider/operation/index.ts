import {z} from 'zod';
import type {Feature} from '../../platform/feature';
import {Content, route} from '../../platform/http/route';
import {pruneRows} from '../../platform/sweeps/prune';
import {alertsRoute, recentAlerts} from './alerts';
import {requireReady} from './readiness';

const statusSchema = z.object({status: z.literal('ok')});

export const operation: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/health',
      summary: 'Whether the process is up',
      access: 'public',
      reply: statusSchema,
      handle: async () => ({status: 'ok' as const}),
    }),
    route({
      method: 'get',
      path: '/ready',
      summary: 'Whether the process can write to its database; 503 if not',
      access: 'public',
      reply: statusSchema,
      async handle(_, services) {
        await requireReady(services);
        return {status: 'ok' as const};
      },
    }),
    route({
      method: 'get',
      path: '/metrics',
      summary: 'Prometheus metrics',
      access: 'monitor',
      reply: 'text/plain; version=0.0.4',
      handle: async (_, {metrics}) => new Content(await metrics.render()),
    }),
    alertsRoute,
  ],
  sweeps: {oldAlerts: pruneRows('alerts', 'createdAt', 400)},
  gauges: {recent_alerts: recentAlerts},
};
