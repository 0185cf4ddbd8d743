import type {Domain} from '../../navigation/domain';
import {ChatKeeper} from './ChatKeeper';

declare module '../../navigation/routes' {
  interface Routes {
    /** `context` is what was already tried and found. The subscriber sends it, or leaves it out. */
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
  Background: ChatKeeper,
};
