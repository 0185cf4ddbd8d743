import {randomBytes} from 'node:crypto';
import type {Tokens} from '#common/auth';
import {DAY} from '#common/dates';
import {sessionIdIn} from '#common/refreshToken';
import type {Reader, Tx} from '../../platform/db/database';
import {newId} from '../../platform/ids';
import type {Services} from '../../platform/services';
import {sessionExpired} from '../records/accessTokens';
import {keyedHash} from './keyedHash';

const IDLE_LIFETIME = 90 * DAY;

const refreshTokenOf = (sessionId: string, secret: string) => `rt_${sessionId}.${secret}`;
const storedHash = ({settings}: Services, token: string) => keyedHash(settings, 'refresh', token);

export async function openSession(services: Services, tx: Tx, userId: string): Promise<Tokens> {
  const id = newId();
  const refreshToken = refreshTokenOf(id, randomBytes(32).toString('base64url'));
  const tokenHash = storedHash(services, refreshToken);
  await tx
    .insertInto('sessions')
    .values({id, userId, tokenHash, expiresAt: services.clock() + IDLE_LIFETIME})
    .execute();
  return {userId, refreshToken, accessToken: services.accessTokens.issue(userId, id)};
}

async function findSession(services: Services, refreshToken: string) {
  const hash = storedHash(services, refreshToken);
  return services.db.read
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionIdIn(refreshToken))
    .where(eb => eb.or([eb('tokenHash', '=', hash), eb('previousHash', '=', hash)]))
    .where('expiresAt', '>', services.clock())
    .executeTakeFirst();
}

const loginExists = (db: Reader, userId: string) =>
  db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst();

export async function refreshSession(
  services: Services,
  {refreshToken: presented, userId: heldFor}: {refreshToken: string; userId?: string},
): Promise<Tokens> {
  const session = await findSession(services, presented);
  if (!session) {
    const loginRemoved = heldFor !== undefined && !(await loginExists(services.db.read, heldFor));
    throw sessionExpired({loginRemoved});
  }
  // The successor is derived, so a retry after a lost reply is handed the very same one.
  const refreshToken = refreshTokenOf(session.id, keyedHash(services.settings, 'next', presented));
  const presentedHash = storedHash(services, presented);
  await services.db.write(tx =>
    tx
      .updateTable('sessions')
      .set({
        tokenHash: storedHash(services, refreshToken),
        previousHash: presentedHash,
        expiresAt: services.clock() + IDLE_LIFETIME,
      })
      .where('id', '=', session.id)
      .where('tokenHash', '=', presentedHash)
      .execute(),
  );
  const {userId} = session;
  return {userId, refreshToken, accessToken: services.accessTokens.issue(userId, session.id)};
}

export async function closeSession(
  services: Services,
  {refreshToken = '', sessionId}: {refreshToken?: string; sessionId?: string},
): Promise<void> {
  const session = await (sessionId
    ? services.db.read
        .selectFrom('sessions')
        .select('id')
        .where('id', '=', sessionId)
        .executeTakeFirst()
    : findSession(services, refreshToken));
  if (session) {
    await services.db.write(tx => tx.deleteFrom('sessions').where('id', '=', session.id).execute());
  }
}

export async function closeSessionsOf(tx: Tx, userId: string, keptId = ''): Promise<void> {
  await tx.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keptId).execute();
}
