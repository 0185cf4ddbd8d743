import {createHash, randomInt} from 'node:crypto';
import {v7} from 'uuid';

/** Time-ordered, so that new rows land together in an index and ties sort by creation. */
export const newId = (): string => v7();

/** Without 0, 1, I, L, O and U, which people misread or mishear. */
const READABLE = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

export function randomCode(length: number, alphabet = READABLE): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** One name always gives one code, of up to 32 characters. */
export function codeFor(name: string, length: number): string {
  const digest = createHash('sha256').update(name).digest().subarray(0, length);
  return Array.from(digest, byte => READABLE[byte % READABLE.length]).join('');
}
