import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import type {Tokens} from '#common/auth';
import {sessionIdIn} from '#common/refreshToken';
import {reportError} from '../device/crashReports';
import {ApiError, problemOf} from '../device/errors';
import {tokenVault} from '../device/tokenVault';
import {abandonSession, endAbandonedSessions} from './abandonedSessions';
import {loadOwner, setOwner} from './storage';
import {send} from './transport';

export type SessionState =
  {status: 'restoring'} | {status: 'guest'; expired: boolean} | {status: 'member'; userId: string};

/** One stretch of being signed in. A request stays with the one that it began in. */
interface Session {
  tokens: Tokens;
  refreshing?: Promise<void>;
}

let current: Session | null = null;
let state: SessionState = {status: 'restoring'};
const listeners = new Set<() => void>();

function enter(tokens: Tokens | null, expired = false): void {
  current = tokens && {tokens};
  state = tokens ? {status: 'member', userId: tokens.userId} : {status: 'guest', expired};
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useSession = () => useSyncExternalStore(subscribe, () => state);

export const signedInUser = () => current?.tokens.userId;

onlineManager.subscribe(online => online && endAbandonedSessions());

const tradeToken = (refreshToken: string, userId: string) =>
  send('POST /v1/sessions/refresh', {body: {refreshToken, userId}});

/** Saved data outlives an ended session, for its owner's return, but not a deleted login. */
async function wipeIfRemoved(refusal: unknown): Promise<void> {
  if (problemOf(refusal)?.loginRemoved && !current) {
    await setOwner(null).catch(reportError);
  }
}

export async function restoreSession(): Promise<void> {
  endAbandonedSessions();
  try {
    const [tokens, owner] = await Promise.all([tokenVault.read(), loadOwner()]);
    // The iOS keychain outlives an uninstall, but the app's own storage does not.
    const isLeftOver = tokens !== null && tokens.userId !== owner;
    if (isLeftOver) {
      await tokenVault.clear();
    }
    enter(isLeftOver ? null : tokens);
    if (owner && !tokens) {
      tradeToken('', owner).catch(wipeIfRemoved);
    }
  } catch (error) {
    reportError(error);
    enter(null);
  }
}

let restoring: Promise<void> | undefined;

/** The screens and background work may each start first, and must share one session. */
export async function resumeSession(): Promise<void> {
  if (!current) {
    await (restoring ??= restoreSession().finally(() => (restoring = undefined)));
  }
}

export async function beginSession(tokens: Tokens): Promise<void> {
  await setOwner(tokens.userId);
  await tokenVault.write(tokens);
  enter(tokens);
  endAbandonedSessions();
}

export async function signOut(): Promise<void> {
  const refreshToken = current?.tokens.refreshToken;
  enter(null);
  await Promise.all([
    refreshToken && abandonSession(sessionIdIn(refreshToken)),
    tokenVault.clear(),
    setOwner(null),
  ]).catch(reportError);
  endAbandonedSessions();
}

const isExpiry = (error: unknown) => problemOf(error)?.code === 'session_expired';

async function refresh(session: Session): Promise<void> {
  // Another browser tab may have rotated the token since this one read it.
  const stored = await tokenVault.read();
  const {refreshToken} = stored?.userId === session.tokens.userId ? stored : session.tokens;
  try {
    const tokens = await tradeToken(refreshToken, session.tokens.userId);
    if (current === session) {
      session.tokens = tokens;
      await tokenVault.write(tokens);
    }
  } catch (error) {
    if (current === session && isExpiry(error)) {
      await tokenVault.clear();
      enter(null, !problemOf(error)?.loginRemoved);
      await wipeIfRemoved(error);
    }
    throw error;
  }
}

/** Runs a request with the access token, and once more after a refresh if it has expired. */
export async function authorized<Reply>(request: (accessToken: string) => Promise<Reply>) {
  const session = current;
  if (!session) {
    throw new ApiError(401, {code: 'signed_out', detail: 'Please sign in again.'});
  }
  const used = session.tokens;
  try {
    return await request(used.accessToken);
  } catch (error) {
    if (!isExpiry(error) || current !== session) {
      throw error;
    }
    if (session.tokens === used) {
      await (session.refreshing ??= refresh(session).finally(() => delete session.refreshing));
    }
    return request(session.tokens.accessToken);
  }
}
