import type {ProcessorOutcome} from './cardProcessor';

const TIMED_OUT = /time[d _-]*out|no response from the connector|did not respond/i;
const OPERATORS_FAULT =
  /authentication error from the connector|api[ _]?key|credentials|invalid[ _]merchant|merchant account|not configured/i;

/** Only what a cardholder can act on. "Stolen card" and the like stay a plain decline. */
const DECLINE_REASONS: [RegExp, string][] = [
  [/insufficient|not enough (balance|funds)/i, 'Your card has insufficient funds.'],
  [/expired[ _]card|card (has |is )?expired/i, 'Your card has expired.'],
  [/security code|cv[cv]/i, 'The security code is wrong.'],
  [/(incorrect|invalid)[ _](card[ _])?number/i, 'The card number is wrong.'],
];

export const declineReason = (rawText: string) =>
  DECLINE_REASONS.find(([pattern]) => pattern.test(rawText))?.[1] ?? 'Your card was declined.';

/** Hyperswitch passes on each connector's own code and words, so they are matched loosely. */
export function readFailure(rawText: string): ProcessorOutcome {
  if (TIMED_OUT.test(rawText)) {
    return {state: 'timed_out'};
  }
  return OPERATORS_FAULT.test(rawText)
    ? // The raw text is left out, since a connector may quote its key.
      {
        state: 'refused',
        cause: "Its connector does not accept the merchant's credentials or set-up",
      }
    : {state: 'declined', reason: declineReason(rawText)};
}
