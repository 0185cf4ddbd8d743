import type {StackNavigationProp, StackScreenProps} from '@react-navigation/stack';
import {createContext, useContext} from 'react';

/**
 * Every screen and its parameters. Each domain adds its own in its `index.ts`.
 * Parameters are strings, since they are also a browser's address and a notice's link.
 */
export interface Routes {}

export type RouteName = keyof Routes;
export type RouteTable = {[Name in RouteName]: Routes[Name]};
export type RouteProps<Name extends RouteName> = StackScreenProps<RouteTable, Name>;

/** The library's own hook would load the navigator before Home could be painted. */
export const Navigation = createContext<StackNavigationProp<RouteTable> | null>(null);

export const useNav = () => useContext(Navigation)!;
