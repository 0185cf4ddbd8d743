import {z} from 'zod';
import {DAY} from '#common/dates';
import {idField, pageOf} from '#common/fields';
import {PAGE_SIZE, toPage} from '../../platform/http/params';
import {route} from '../../platform/http/route';
import type {GaugeRule} from '../../platform/metrics';

const alertSchema = z.object({
  id: z.string(),
  kind: z.string(),
  accountNumber: z.string().nullable(),
  paymentId: z.string().nullable(),
  confirmationId: z.string().nullable(),
  message: z.string(),
  createdAt: z.string(),
});

export const alertsRoute = route({
  method: 'get',
  path: '/admin/v1/alerts',
  summary: 'What needs the operator, newest first',
  access: 'admin',
  query: z.object({before: idField.default('~'), kind: idField.optional()}),
  reply: pageOf(alertSchema),
  async handle({query: {before, kind}}, {db}) {
    const rows = await db.read
      .selectFrom('alerts')
      .select(alertSchema.keyof().options)
      .where('id', '<', before)
      .$if(kind !== undefined, query => query.where('kind', '=', kind ?? ''))
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute();
    return toPage(rows.map(row => ({...row, createdAt: new Date(row.createdAt).toISOString()})));
  },
});

export const recentAlerts: GaugeRule = {
  help: 'Alerts raised in the last 24 hours, by kind.',
  label: 'kind',
  async read({db, clock}) {
    const rows = await db.read
      .selectFrom('alerts')
      .select(eb => ['kind', eb.fn.countAll<number>().as('count')])
      .where('createdAt', '>', clock() - DAY)
      .groupBy('kind')
      .execute();
    return Object.fromEntries(rows.map(row => [row.kind, row.count]));
  },
};
