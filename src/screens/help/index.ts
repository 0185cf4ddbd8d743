import type {Domain} from '../../navigation/domain';
import {LibraryKeeper} from './api';

declare module '../../navigation/routes' {
  interface Routes {
    Help: undefined;
    /** `context` is what was found so far, which the guide passes on to chat. */
    Guide: {articleId: string; context?: string};
    OutsideLink: {url: string};
  }
}

export const help: Domain = {
  screens: {
    Help: {
      title: 'Help',
      path: 'help',
      menuIcon: 'book-open-variant',
      load: async () => (await import('./HelpScreen')).HelpScreen,
    },
    Guide: {
      title: 'Guide',
      path: 'help/:articleId',
      load: async () => (await import('./GuideScreen')).GuideScreen,
    },
    OutsideLink: {
      title: 'Outside link',
      path: 'outside',
      load: async () => (await import('./OutsideLinkScreen')).OutsideLinkScreen,
    },
  },
  Background: LibraryKeeper,
};
