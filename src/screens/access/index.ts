import type {Domain} from '../../navigation/domain';

declare module '../../navigation/routes' {
  interface Routes {
    Welcome: undefined;
    SignIn: undefined;
    Register: undefined;
    ForgotPassword: undefined;
  }
}

export const access: Domain = {
  screens: {
    Welcome: {
      title: 'Welcome',
      path: 'welcome',
      audience: 'guest',
      load: async () => (await import('./WelcomeScreen')).WelcomeScreen,
    },
    SignIn: {
      title: 'Sign in',
      path: 'sign-in',
      audience: 'guest',
      load: async () => (await import('./SignInScreen')).SignInScreen,
    },
    Register: {
      title: 'Register',
      path: 'register',
      audience: 'guest',
      load: async () => (await import('./RegisterScreen')).RegisterScreen,
    },
    ForgotPassword: {
      title: 'Forgot password',
      path: 'forgot-password',
      audience: 'guest',
      load: async () => (await import('./ForgotPasswordScreen')).ForgotPasswordScreen,
    },
  },
};
