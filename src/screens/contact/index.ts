import type {Domain} from '../../navigation/domain';
import {ContactTile} from './ContactTile';

declare module '../../navigation/routes' {
  interface Routes {
    Contact: undefined;
    Texts: undefined;
    Feedback: undefined;
  }
}

export const contact: Domain = {
  screens: {
    Contact: {
      title: 'Contact',
      path: 'contact',
      openWhenBlocked: true,
      menuIcon: 'headset',
      load: async () => (await import('./ContactScreen')).ContactScreen,
    },
    Texts: {
      title: 'Text messages',
      path: 'texts',
      openWhenBlocked: true,
      load: async () => (await import('./TextsScreen')).TextsScreen,
    },
    Feedback: {
      title: 'Feedback',
      path: 'feedback',
      openWhenBlocked: true,
      load: async () => (await import('./FeedbackScreen')).FeedbackScreen,
    },
  },
  HomeTile: ContactTile,
};
