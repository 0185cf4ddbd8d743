import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import type {BankSettings} from '../settings';
import type {BankAccountRow} from '../tables';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** Every number is padded to the longest, so that its length is hidden too. */
const NUMBER_LENGTH = 17;

const keyOf = (bank: BankSettings) => Buffer.from(bank.BANK_DATA_KEY, 'hex');

/** Bound to the row's ID, so that it cannot be copied to another subscriber's row. */
export function sealNumber(bank: BankSettings, id: string, accountNumber: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(bank), nonce).setAAD(Buffer.from(id));
  const sealed = [cipher.update(accountNumber.padEnd(NUMBER_LENGTH)), cipher.final()];
  return Buffer.concat([nonce, ...sealed, cipher.getAuthTag()]).toString('base64');
}

/** Null when it was sealed with another key. */
export function unsealNumber(
  bank: BankSettings,
  {id, sealedNumber}: Pick<BankAccountRow, 'id' | 'sealedNumber'>,
): string | null {
  const bytes = Buffer.from(sealedNumber, 'base64');
  const decipher = createDecipheriv(CIPHER, keyOf(bank), bytes.subarray(0, NONCE_BYTES))
    .setAAD(Buffer.from(id))
    .setAuthTag(bytes.subarray(-TAG_BYTES));
  const number = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
  try {
    return Buffer.concat([number, decipher.final()]).toString().trimEnd();
  } catch {
    return null;
  }
}
