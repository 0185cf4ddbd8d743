export const SECRETS = {
  TOKEN_SECRET: 'test-token-secret-0123456789abcdef',
  ADMIN_TOKEN: 'test-admin-token-0123456789',
  EDITOR_TOKEN: 'test-editor-token-0123456789',
  AGENT_TOKEN: 'test-agent-token-0123456789',
  PAYMENTS_API_KEY: 'test-payments-key',
  PAYMENTS_WEBHOOK_KEY: 'test-webhook-key',
};
