import type {Domain} from '../../navigation/domain';
import {ConfirmEmailBanner} from './ConfirmEmailBanner';

declare module '../../navigation/routes' {
  interface Routes {
    Profile: undefined;
    ChangePassword: undefined;
    ChangeEmail: undefined;
    ConfirmEmail: undefined;
    DataDeletion: undefined;
  }
}

export const profile: Domain = {
  screens: {
    Profile: {
      title: 'Profile',
      path: 'profile',
      menuIcon: 'account-outline',
      load: async () => (await import('./ProfileScreen')).ProfileScreen,
    },
    ChangePassword: {
      title: 'Change password',
      path: 'password',
      load: async () => (await import('./ChangePasswordScreen')).ChangePasswordScreen,
    },
    ChangeEmail: {
      title: 'Change email',
      path: 'email',
      load: async () => (await import('./ChangeEmailScreen')).ChangeEmailScreen,
    },
    ConfirmEmail: {
      title: 'Confirm email',
      path: 'confirm-email',
      load: async () => (await import('./ConfirmEmailScreen')).ConfirmEmailScreen,
    },
    DataDeletion: {
      title: 'Data deletion',
      path: 'data-deletion',
      openWhenBlocked: true,
      load: async () => (await import('./DataDeletionScreen')).DataDeletionScreen,
    },
  },
  HomeBanner: ConfirmEmailBanner,
};
