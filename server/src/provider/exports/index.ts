import {z} from 'zod';
import type {ExportKind} from '../../platform/exports/kind';
import type {Feature} from '../../platform/feature';
import {route} from '../../platform/http/route';
import {cursorField, exportPageSchema, MAX_PAGE_SIZE, readExportPage} from './readPage';

export const exportFeeds = (kinds: Record<string, ExportKind>): Feature => ({
  routes: [
    route({
      method: 'get',
      path: '/admin/v1/exports/:kind',
      summary: 'Records that are new or changed since a cursor, oldest first',
      access: 'admin',
      params: z.object({kind: z.enum(Object.keys(kinds))}),
      query: z.strictObject({
        after: cursorField.default('0'),
        limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
      }),
      reply: exportPageSchema,
      handle: ({params, query}, services) =>
        readExportPage(services, kinds[params.kind]!, query.after, query.limit),
    }),
  ],
});
