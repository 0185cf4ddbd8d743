import type {QueryClient} from '@tanstack/react-query';
import {type ComponentType, createContext, useContext} from 'react';
import type {Home} from '#common/home';
import type {IconName} from '../components/basics/Icon';
import type {RouteName, RouteProps} from './routes';

export interface ScreenEntry<Name extends RouteName = RouteName> {
  /** The browser's title, and the menu's label. */
  title: string;
  /** The browser's address, such as `statements/:statementId`. */
  path: string;
  /** Home has none: its code comes with the app's, since the balance must not wait for it. */
  load?(): Promise<ComponentType<RouteProps<Name>>>;
  /** Signed-in subscribers by default. */
  audience?: 'guest' | 'everyone';
  /** Stays open to a suspended or closed account. */
  openWhenBlocked?: boolean;
  /** Lists the screen in the menu. */
  menuIcon?: IconName;
}

/** What one folder under `screens` adds to the app. */
export interface Domain {
  screens: {[Name in RouteName]?: ScreenEntry<Name>};
  /** On Home, between the balance and the tiles. */
  HomeBanner?: ComponentType<{home: Home}>;
  HomeTile?: ComponentType<{home: Home}>;
  /** Mounted for as long as a subscriber is signed in. */
  Background?: ComponentType;
  /** Runs whenever nobody is signed in: a session can end before `Background` has mounted. */
  onSignedOut?(): unknown;
  /** For a screen that is often opened next: ahead of `prefetch`, and beside Home's first load. */
  prefetchFirst?(client: QueryClient): unknown;
  /** Loads data after Home has, so that the domain's screens open at once and offline. */
  prefetch?(client: QueryClient): unknown;
}

/** The shell provides the list, so that a screen can show what others add without importing them. */
export const Domains = createContext<Domain[]>([]);

export const useDomains = () => useContext(Domains);
