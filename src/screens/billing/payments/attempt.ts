// An attempt is saved before it is sent and kept until the server has answered for it,
// so that no timeout or restart can lead to a second key for the same payment.
import {
  onlineManager,
  type QueryClient,
  queryOptions,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {SECOND} from '#common/dates';
import type {Payment, PaymentRequest} from '#common/payments';
import {api} from '../../../api/client';
import {UNSAVED} from '../../../api/queryCache';
import type {Storage} from '../../../api/storage';
import {useUserStorage} from '../../../api/UserScope';
import {isRefusal, problemOf} from '../../../device/errors';
import {methodsQuery} from '../methods/methodsQuery';
import {listPayments, noteBalance, notePayment, reloadMoney} from './api';

const ATTEMPT = 'paymentAttempt';
const SENDING = ['sendPayment'];
const RETRIES = 2;
const RETRY_PERIOD = 45 * SECOND;
const LOOK_UP_INTERVAL = 5 * SECOND;

/** Refusals that come before the server looks for the key, and so say nothing about it. */
const SAYS_NOTHING = [401, 408, 429];

export interface Attempt extends PaymentRequest {
  /** Names a card that is not among the saved ones. Stored attempts may lack it. */
  card?: Payment['card'];
}

/** The new balance, when a payment was refused because the balance had fallen. */
export function fallenBalanceIn(error: unknown): number | undefined {
  const problem = problemOf(error);
  return problem?.code === 'balance_changed' ? (problem.balanceCents as number) : undefined;
}

const attemptQuery = (storage: Storage) =>
  queryOptions({
    queryKey: [ATTEMPT],
    queryFn: () => storage.read<Attempt>(ATTEMPT),
    networkMode: 'always',
    staleTime: Infinity,
    meta: UNSAVED,
  });

/** Pay is disabled until this has been read, so a launch reads it before drawing the button. */
export const restoreAttempt = (client: QueryClient, storage: Storage) =>
  client.prefetchQuery(attemptQuery(storage));

export function useAttempt() {
  const storage = useUserStorage();
  const client = useQueryClient();
  const {data: attempt} = useQuery(attemptQuery(storage));
  const isSending = useIsMutating({mutationKey: SENDING}) > 0;

  async function keep(next: Attempt | null): Promise<void> {
    await (next ? storage.write(ATTEMPT, next) : storage.remove(ATTEMPT));
    client.setQueryData([ATTEMPT], next);
  }

  return {attempt, isSending, keep};
}

/** The library's own retry pauses in the background and resumes later, which would be a queue. */
async function postUntilAnswered(request: PaymentRequest): Promise<Payment> {
  const giveUpAt = Date.now() + RETRY_PERIOD;
  for (let retries = 0; ; retries += 1) {
    try {
      return await api('POST /v1/payments', {
        body: retries ? {...request, isRepeat: true} : request,
      });
    } catch (error) {
      if (isRefusal(error) || retries === RETRIES) {
        throw error;
      }
      await new Promise<void>(resolve => setTimeout(resolve, SECOND));
      if (!onlineManager.isOnline() || Date.now() > giveUpAt) {
        throw error;
      }
    }
  }
}

/** Sends an attempt, and again with the same key while no answer comes. */
export function useSendPayment() {
  const client = useQueryClient();
  const {keep} = useAttempt();
  return useMutation({
    mutationKey: SENDING,
    async mutationFn({card, ...request}: Attempt) {
      await keep({...request, card});
      return postUntilAnswered(request);
    },
    async onSuccess(payment) {
      notePayment(client, payment);
      if (payment.status === 'failed') {
        client.invalidateQueries(methodsQuery);
      }
      await keep(null);
    },
    async onError(error) {
      if (isRefusal(error) && !SAYS_NOTHING.includes(error.status)) {
        const balanceCents = fallenBalanceIn(error);
        if (balanceCents !== undefined) {
          noteBalance(client, balanceCents);
        }
        await keep(null);
        reloadMoney(client);
        client.invalidateQueries(methodsQuery);
      }
    },
  });
}

export type PaymentSender = ReturnType<typeof useSendPayment>;

/** Asks the server about an unanswered attempt: its payment, or null if it never arrived. */
export function useAttemptLookUp() {
  const {attempt, isSending} = useAttempt();
  const idempotencyKey = attempt?.idempotencyKey;
  return useQuery({
    queryKey: ['attemptLookUp', idempotencyKey],
    queryFn: async () => (await listPayments({idempotencyKey}))[0] ?? null,
    enabled: Boolean(attempt) && !isSending,
    refetchInterval: LOOK_UP_INTERVAL,
    staleTime: 0,
    gcTime: 0,
    meta: UNSAVED,
  });
}
