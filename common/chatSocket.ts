/** Apart from the chat's schemas, which the app must not load as it starts. */
export const CHAT_SOCKET_PATH = '/v1/chat';
