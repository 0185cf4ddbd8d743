import {z} from 'zod';
import type {Call} from './hyperswitchCalls';
import {instant} from './hyperswitchReversals';

const LIMIT = 100;
/** Customers are listed by age, and those of one instant may change places between two pages. */
const CUSTOMERS_READ_TWICE = 10;

const entrySchema = z.object({payment_id: z.string()});
const chargesSchema = z.object({
  data: z.array(
    entrySchema.extend({
      status: z.string(),
      amount: z.int(),
      created: instant,
      customer_id: z.string().nullish(),
    }),
  ),
});
const refundsSchema = z.object({data: z.array(entrySchema)});

export const customerNotesSchema = z
  .object({metadata: z.record(z.string(), z.unknown()).nullish().catch(null)})
  .transform(customer => customer.metadata ?? {});

const iso = (time: number) => new Date(time).toISOString();

/** Both ends of the range are inclusive, so each page lowers the top and drops the repeats. */
export async function* listCharges(read: Call, since: number) {
  const query = new URLSearchParams({'created.gte': iso(since), limit: String(LIMIT)});
  let previousIds = new Set<string>();
  for (;;) {
    const {data} = chargesSchema.parse(await read('GET', `/payments/list?${query}`));
    const unseen = data.filter(entry => !previousIds.has(entry.payment_id));
    yield unseen
      .filter(entry => entry.amount > 0)
      .map(entry => ({
        id: entry.payment_id,
        customerId: entry.customer_id ?? '',
        createdAt: entry.created,
        hasSucceeded: entry.status === 'succeeded',
      }));
    if (data.length < LIMIT) {
      return;
    }
    if (unseen.length === 0) {
      throw new Error(`The processor lists over ${LIMIT} payments at one instant.`);
    }
    previousIds = new Set(data.map(entry => entry.payment_id));
    // It keeps finer times than the milliseconds that it prints.
    query.set('created.lte', iso(Math.min(...data.map(entry => entry.created)) + 1));
  }
}

export async function listReversedCharges(read: Call, since: number): Promise<string[]> {
  const refunds = async (offset: number) =>
    refundsSchema.parse(
      await read('POST', '/refunds/list', {start_time: iso(since), limit: LIMIT, offset}),
    ).data;
  const disputes = async (offset: number) =>
    z
      .array(entrySchema)
      .parse(
        await read(
          'GET',
          `/disputes/list?start_time=${iso(since)}&limit=${LIMIT}&offset=${offset}`,
        ),
      );

  const ids = new Set<string>();
  async function readAll(readPage: typeof refunds) {
    for (let offset = 0, hasMore = true; hasMore; offset += LIMIT) {
      const entries = await readPage(offset);
      entries.forEach(entry => ids.add(entry.payment_id));
      hasMore = entries.length === LIMIT;
    }
  }
  await Promise.all([readAll(refunds), readAll(disputes)]);
  return [...ids];
}

export async function listNotes(read: Call, offset: number) {
  const page = z
    .array(customerNotesSchema)
    .parse(await read('GET', `/customers/list?limit=${LIMIT}&offset=${offset}`));
  return {page, next: page.length < LIMIT ? null : offset + LIMIT - CUSTOMERS_READ_TWICE};
}
