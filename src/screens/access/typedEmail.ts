/** Carries Sign in's email to Forgot password. A route's params would put it in browser history. */
export const typedEmail = {current: ''};
