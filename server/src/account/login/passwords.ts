import {hash, verify} from '@node-rs/argon2';
import {dictionary} from '@zxcvbn-ts/language-common';
import {invalidField} from '../../platform/http/problem';

const COMMON = new Set(dictionary['passwords-common']);
const RUNS = [
  '01234567890123456789012345678901234567890',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
  '1q2w3e4r5t6y7u8i9o0p',
  '1qaz2wsx3edc4rfv5tgb',
].flatMap(run => [run, [...run].reverse().join('')]);

const isRun = (text: string) => text !== '' && RUNS.some(run => run.includes(text));

/** Few listed passwords reach 12 characters, so the usual ways of padding one count too. */
function isCommon(password: string): boolean {
  const text = password.toLowerCase();
  const unit = /^(.+?)\1*$/su.exec(text)?.[1] ?? text;
  const [, word = '', tail = ''] = /^([a-z]+)([^a-z]+)$/.exec(unit) ?? [];
  const padded = (COMMON.has(word) || isRun(word)) && (tail.length <= 4 || isRun(tail));
  return COMMON.has(text) || COMMON.has(unit) || unit.length <= 4 || isRun(unit) || padded;
}

// Keyboards differ in how they compose an accented letter.
const normalize = (password: string) => password.normalize('NFKC');

export function requireUncommon(password: string): void {
  if (isCommon(normalize(password))) {
    throw invalidField(
      'password',
      'That password is too common. Try a few unrelated words.',
      'password_too_common',
    );
  }
}

export const isSamePassword = (one: string, other: string) => normalize(one) === normalize(other);

export const passwordUnchanged = () =>
  invalidField(
    'password',
    'That is the same as your current password. Choose a different one.',
    'password_unchanged',
  );

export const hashPassword = (password: string) => hash(normalize(password));

/** Takes as long without a stored hash, so timing does not tell which emails have a login. */
export async function passwordMatches(password: string, storedHash?: string): Promise<boolean> {
  if (!storedHash) {
    await hashPassword(password);
    return false;
  }
  return verify(storedHash, normalize(password));
}
