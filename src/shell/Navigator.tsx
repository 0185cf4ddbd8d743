import {
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useMemo} from 'react';
import {Platform} from 'react-native';
import type {NoticeLink} from '#common/notifications';
import provider from '../../provider.json';
import {openedPath} from '../device/openedPath';
import {followLinksWith, retryAwaitedLink} from '../navigation/awaitedLink';
import {canOpen, navigationRef, openLink} from '../navigation/navigationRef';
import type {RouteName, RouteTable} from '../navigation/routes';
import {usePalette} from '../theme/appearance';
import {useReducedMotion} from '../theme/useReducedMotion';
import {screenNames, screens} from './domains';
import {LazyScreen} from './LazyScreen';

const Stack = createStackNavigator<RouteTable>();

function routesFor(audience: 'guest' | 'member') {
  const first: RouteName = audience === 'guest' ? 'Welcome' : 'Home';
  const names = screenNames.filter(name =>
    [audience, 'everyone'].includes(screens[name].audience ?? 'member'),
  );
  const paths = Object.fromEntries(names.map(name => [name, screens[name].path]));
  const linking = {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: {initialRouteName: first, screens: paths},
  };
  return {first, names, linking};
}

const ROUTES = {guest: routesFor('guest'), member: routesFor('member')};

const placeAt = (path: string, audience: keyof typeof ROUTES) =>
  getStateFromPath<RouteTable>(path, ROUTES[audience].linking.config);

/** Where a link, such as one in an email, leads once its reader has signed in. */
export const linkedPlace = () =>
  openedPath && !placeAt(openedPath, 'guest') ? placeAt(openedPath, 'member') : undefined;

/** A guest is taken to Sign in, and the link waits. */
function follow(link: NoticeLink): boolean {
  const signIn = {screen: 'SignIn'};
  const needsSignIn = !canOpen(link) && canOpen(signIn);
  openLink(needsSignIn ? signIn : link);
  return navigationRef.isReady() && !needsSignIn;
}

const documentTitle = {
  formatter: (options?: {title?: string}) =>
    [options?.title, provider.name].filter(Boolean).join(' · '),
};

interface NavigatorProps {
  audience: keyof typeof ROUTES;
  initialState?: InitialState;
  onPlaceChange?(state: InitialState | undefined): void;
}

/** One flat stack. Screens draw their own headers. */
export function Navigator({audience, initialState, onPlaceChange}: NavigatorProps) {
  const {first, names, linking} = ROUTES[audience];
  const {dark, background} = usePalette();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background}};
  }, [dark, background]);
  const motion = useReducedMotion() && {animation: 'none' as const};
  useEffect(() => followLinksWith(follow), []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      initialState={initialState}
      onReady={() => {
        onPlaceChange?.(navigationRef.getRootState());
        retryAwaitedLink();
      }}
      onStateChange={onPlaceChange}>
      <Stack.Navigator
        initialRouteName={first}
        screenOptions={{headerShown: false, cardStyle: {flex: 1}, ...motion}}>
        {names.map(name => (
          <Stack.Screen
            key={name}
            name={name}
            component={LazyScreen}
            options={{title: screens[name].title}}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
