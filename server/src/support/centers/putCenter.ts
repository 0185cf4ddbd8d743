import type {z} from 'zod';
import type {centerFactsSchema} from '#common/centers';
import {replaceRows} from '../../platform/db/bulkWrites';
import type {Tx} from '../../platform/db/database';

export const putCenter = (tx: Tx, id: string, facts: z.infer<typeof centerFactsSchema>) =>
  replaceRows(tx, 'payment_centers', ['id', 'facts'], [id, JSON.stringify(facts)]);
