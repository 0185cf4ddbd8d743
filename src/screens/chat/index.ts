import type {Domain} from '../../navigation/domain';

declare module '../../navigation/routes' {
  interface Routes {
    /** `context` is sent to the agent as the first message. */
    Chat: {context?: string} | undefined;
  }
}

export const chat: Domain = {
  screens: {
    Chat: {
      title: 'Chat',
      path: 'chat',
      openWhenBlocked: true,
      load: async () => (await import('./ChatScreen')).ChatScreen,
    },
  },
};
