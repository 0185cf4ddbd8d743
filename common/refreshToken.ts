/** The session that a refresh token belongs to. Its ID can end the session, and nothing more. */
export const sessionIdIn = (refreshToken: string) => /^rt_([\w-]+)\./.exec(refreshToken)?.[1] ?? '';
