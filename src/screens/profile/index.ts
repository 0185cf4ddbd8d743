import type {Domain} from '../../navigation/domain';

declare module '../../navigation/routes' {
  interface Routes {
    Profile: undefined;
    ChangePassword: undefined;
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
    DataDeletion: {
      title: 'Data deletion',
      path: 'data-deletion',
      openWhenBlocked: true,
      load: async () => (await import('./DataDeletionScreen')).DataDeletionScreen,
    },
  },
};
