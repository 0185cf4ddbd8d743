import type {Tokens} from '#common/auth';

const KEY = 'cable-account.session';

/** A browser has no keychain. The page's content security policy keeps other scripts out. */
export const tokenVault = {
  read: async (): Promise<Tokens | null> => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  write: async (tokens: Tokens) => localStorage.setItem(KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(KEY),
};
