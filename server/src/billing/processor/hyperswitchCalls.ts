import pLimit from 'p-limit';
import {z} from 'zod';
import type {Settings} from '../../platform/settings';

export type ProcessorSettings = Pick<Settings, keyof Settings & `PAYMENTS_${string}`>;

// Two calls in a row still fit inside the app's own 20-second wait for a payment.
const TIMEOUT_MS = 8000;
const READ_TRIES = 4;
/** What the processor is asked to allow each process. Any more wait here, and are not turned away. */
export const CALLS_AT_ONCE = 64;

const errorSchema = z.object({error: z.object({code: z.string(), message: z.string().catch('')})});

class ProcessorRefusal extends Error {
  constructor(
    readonly httpStatus: number,
    /** Empty unless Hyperswitch itself answered. A proxy's refusal proves little. */
    readonly code = '',
    readonly detail = '',
  ) {
    super(`The card processor answered ${httpStatus} ${code} ${detail}`.trim());
  }
}

/** One code stands for anything that is missing, from a card to the merchant. Only the words tell. */
export const isMissing = (error: unknown, what: 'Payment' | 'Payment method' | 'Customer') =>
  error instanceof ProcessorRefusal &&
  error.code === 'HE_02' &&
  error.detail.startsWith(`${what} does not exist`);

/** Hyperswitch understood the request and will not carry it out, however often it is asked. */
export const isFinalRefusal = (error: unknown): error is ProcessorRefusal =>
  error instanceof ProcessorRefusal &&
  Boolean(error.code) &&
  [400, 403, 404, 422].includes(error.httpStatus);

const networkCode = (error: unknown) => (error as {cause?: {code?: string}}).cause?.code ?? '';

/** The request was stopped before the processor could act on it. */
export const wasNeverTaken = (error: unknown) =>
  error instanceof ProcessorRefusal
    ? [401, 403, 429].includes(error.httpStatus) && !error.code.startsWith('CE_')
    : /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN)$|CERT|^UNABLE_TO_VERIFY/.test(networkCode(error));

/** For the operator. `fetch` keeps the useful part of its error in the cause. */
export const describeTrouble = (error: unknown) =>
  `${(error as Error).message} ${networkCode(error)}`.trim();

export function hyperswitchCalls(settings: ProcessorSettings) {
  const inTurn = pLimit(CALLS_AT_ONCE);

  async function send(signal: AbortSignal, method: string, path: string, body?: object) {
    const response = await fetch(settings.PAYMENTS_URL + path, {
      method,
      headers: {'api-key': settings.PAYMENTS_API_KEY, 'content-type': 'application/json'},
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal,
    });
    const reply: unknown = await response.json().catch(() => null);
    if (!response.ok) {
      const error = errorSchema.safeParse(reply).data?.error;
      throw new ProcessorRefusal(response.status, error?.code, error?.message);
    }
    return reply;
  }

  const call = (method: string, path: string, body?: object) =>
    inTurn(send, AbortSignal.timeout(TIMEOUT_MS), method, path, body);

  /** For a call that changes nothing, so that one dropped connection does not undo a long listing. */
  async function read(...request: Parameters<typeof call>): Promise<unknown> {
    for (let tries = 1; ; tries += 1) {
      try {
        return await call(...request);
      } catch (error) {
        if (tries === READ_TRIES || !/^(ECONNRESET|UND_ERR_SOCKET)$/.test(networkCode(error))) {
          throw error;
        }
      }
    }
  }

  return {call, read};
}

export type Call = ReturnType<typeof hyperswitchCalls>['call'];
