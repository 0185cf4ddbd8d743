import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp, StackScreenProps} from '@react-navigation/stack';

/**
 * Every screen and its parameters. Each domain adds its own in its `index.ts`.
 * Parameters are strings, since they are also a browser's address and a notice's link.
 */
export interface Routes {}

export type RouteName = keyof Routes;
export type RouteTable = {[Name in RouteName]: Routes[Name]};
export type RouteProps<Name extends RouteName> = StackScreenProps<RouteTable, Name>;

export const useNav = () => useNavigation<StackNavigationProp<RouteTable>>();
