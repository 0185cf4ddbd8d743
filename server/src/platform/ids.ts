import {createHash, randomInt, randomUUID} from 'node:crypto';
import {parse, v7} from 'uuid';

let last = {msecs: 0, seq: 0};

/** Time-ordered, so that new rows land together in an index and ties sort by creation. */
export function newId(): string {
  const msecs = Math.max(Date.now(), last.msecs);
  last = {msecs, seq: msecs === last.msecs ? last.seq + 1 : randomInt(2 ** 31)};
  // Node draws these random bytes in bulk. The library's own draw is ten times slower.
  return v7({msecs, seq: last.seq, random: parse(randomUUID())});
}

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
