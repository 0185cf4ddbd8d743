import {createSecretKey} from 'node:crypto';
import jwt from 'jsonwebtoken';
import {SECOND} from '#common/dates';
import {Problem} from '../../platform/http/problem';
import type {Clock} from '../../platform/time';

const LIFETIME_SECONDS = 15 * 60;

export const sessionExpired = (members?: {loginRemoved: boolean}) =>
  new Problem(401, 'session_expired', 'Your session has ended. Please sign in again.', members);

export function createAccessTokens(secret: string, clock: Clock) {
  // Given a string, jsonwebtoken would build this key again for every request.
  const key = createSecretKey(Buffer.from(secret));
  const nowSeconds = () => Math.floor(clock() / SECOND);
  return {
    issue: (userId: string, sessionId: string): string =>
      jwt.sign({sub: userId, sid: sessionId, iat: nowSeconds()}, key, {
        algorithm: 'HS256',
        expiresIn: LIFETIME_SECONDS,
      }),
    sessionIdOf(token: string): string {
      try {
        const options = {algorithms: ['HS256' as const], clockTimestamp: nowSeconds()};
        return (jwt.verify(token, key, options) as {sid: string}).sid;
      } catch {
        throw sessionExpired();
      }
    },
  };
}

export type AccessTokens = ReturnType<typeof createAccessTokens>;
