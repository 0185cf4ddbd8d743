import type {ProcessorServices} from '../processor/cardProcessor';

/** The charges of payments credited since an instant that the processor does not list at all. */
export async function findUnlistedCharges({db, processor}: ProcessorServices, since: number) {
  const credited = await db.read
    .selectFrom('payments')
    .select('providerPaymentId')
    .where('methodType', '=', 'card')
    .where('status', '=', 'completed')
    .where('createdAt', '>=', since)
    .execute();
  const unlisted = new Set(credited.map(payment => payment.providerPaymentId));
  for await (const charges of processor.listCharges(since)) {
    charges.forEach(({id}) => unlisted.delete(id));
  }
  return [...unlisted];
}
