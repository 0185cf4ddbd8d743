// The label, keyboard and autofill hint of each field that more than one form has.
export const EMAIL_FIELD = {
  look: 'glass',
  label: 'Email',
  icon: 'email-outline',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
} as const;

export const CURRENT_PASSWORD_FIELD = {
  icon: 'lock-outline',
  secret: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_FIELD = {
  look: 'glass',
  icon: 'lock-outline',
  secret: true,
  hint: 'At least 12 characters. A few unrelated words work well.',
  autoComplete: 'new-password',
  returnKeyType: 'go',
} as const;

export const CODE_FIELD = {
  look: 'glass',
  label: 'Code',
  icon: 'shield-key-outline',
  autoComplete: 'one-time-code',
  autoFocus: true,
} as const;
