import {z} from 'zod';
import type {Feature} from '../feature';
import {route} from '../http/route';
import {exportKindNames, exportKinds} from './kinds';
import {cursorField, exportPageSchema, MAX_PAGE_SIZE, readExportPage} from './readPage';

export const exportFeeds: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/admin/v1/exports/:kind',
      summary: 'Records that are new or changed since a cursor, oldest first',
      access: 'admin',
      params: z.object({kind: z.enum(exportKindNames)}),
      query: z.strictObject({
        after: cursorField.default('0'),
        limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
      }),
      reply: exportPageSchema,
      handle: ({params, query}, services) =>
        readExportPage(services, exportKinds[params.kind], query.after, query.limit),
    }),
  ],
};
