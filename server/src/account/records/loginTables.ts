export interface UserRow {
  id: string;
  accountId: string;
  email: string;
  /** When a code proved the address. Ask `isEmailConfirmed`, which knows the other way too. */
  emailProvedAt: number | null;
  passwordHash: string;
  /** JSON. Null until a toggle is changed. */
  notificationPrefs: string | null;
  createdAt: number;
}

declare module '../../platform/db/tables' {
  interface Tables {
    users: UserRow;
    sessions: {
      id: string;
      userId: string;
      tokenHash: string;
      /** The refresh token before this one, which works until this one is used. */
      previousHash: string | null;
      expiresAt: number;
    };
    codes: {
      id: string;
      /** What the code proves, such as `reset:<user id>`. */
      subject: string;
      codeHash: string;
      recipient: string | null;
      spentAt: number | null;
      createdAt: number;
      expiresAt: number;
    };
  }
}
