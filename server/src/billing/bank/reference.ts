// An entry's 15-character identification number is all that a file says of whose payment it is.
import {v5} from 'uuid';
import {codeFor} from '../../platform/ids';
import {asConfirmationId, CONFIRMATION_LENGTH} from '../payments/begin';
import type {PaymentIds} from '../payments/collectors';
import {shortKey} from '../payments/read';

const ID_NAMESPACE = '0b6f6f0e-3d0a-4c56-8f0b-6a5c1f7e2d94';
const ACCOUNT_LENGTH = 8;

/** The account number in base 36, behind a 1 that keeps its leading zeros, and then the key. */
export const referenceFor = (accountNumber: string, key: string) =>
  Number(`1${accountNumber}`).toString(36).toUpperCase().padStart(ACCOUNT_LENGTH, '0') +
  shortKey(key);

/** Null for an identification number that is not one of ours. */
export function readReference(reference: string) {
  const decoded = String(parseInt(reference.slice(0, ACCOUNT_LENGTH), 36));
  return /^[\dA-Z]{15}$/.test(reference) && /^1\d{9,12}$/.test(decoded)
    ? {accountNumber: decoded.slice(1), shortKey: reference.slice(ACCOUNT_LENGTH)}
    : null;
}

/** A payment that is rebuilt from a file gets the IDs that its receipt and its export had. */
export const paymentIdsOf = (reference: string): PaymentIds => ({
  id: v5(reference, ID_NAMESPACE),
  confirmationId: asConfirmationId(codeFor(reference, CONFIRMATION_LENGTH)),
  providerPaymentId: reference,
});
