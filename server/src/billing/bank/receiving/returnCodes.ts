export interface ReturnRule {
  /** It reads on from "because". */
  cause: string;
  /** What becomes of the saved account. */
  account: 'stays' | 'disabled' | 'unauthorized';
}

const NOT_AUTHORIZED: ReturnRule = {
  cause: 'it was told that the debit was not authorized',
  account: 'unauthorized',
};

export const RETURN_RULES: Record<string, ReturnRule> = {
  R01: {cause: 'there was not enough money in the account', account: 'stays'},
  R09: {cause: 'not enough of the money in the account had cleared', account: 'stays'},
  R02: {cause: 'the account is closed', account: 'disabled'},
  R03: {cause: 'it could not find the account', account: 'disabled'},
  R04: {cause: 'the account number is not valid', account: 'disabled'},
  R16: {cause: 'the account is frozen', account: 'disabled'},
  R20: {cause: 'the account does not allow debits', account: 'disabled'},
  R05: NOT_AUTHORIZED,
  R07: {cause: 'it was told that the authorization had ended', account: 'unauthorized'},
  R08: {cause: 'it was asked to stop the payment', account: 'unauthorized'},
  R10: NOT_AUTHORIZED,
  R11: {cause: 'it was told that the debit was not as agreed', account: 'unauthorized'},
  R29: NOT_AUTHORIZED,
};

/** Whatever the code, the money has gone back. */
export const ruleForUnknown = (code: string): ReturnRule => ({
  cause: `of a problem that it calls ${code}`,
  account: 'stays',
});
