import {useIsFocused, useNavigationState} from '@react-navigation/native';
import {type ComponentType, type ReactNode, useEffect, useMemo, useReducer, useState} from 'react';
import {useAccountBlock} from '../api/home';
import {ScreenPlace} from '../components/basics/screenPlace';
import {Screen} from '../components/frame/Screen';
import {LoadingView} from '../components/states/StateViews';
import {Navigation, type RouteName, type RouteProps} from '../navigation/routes';
import {BlockedNotice} from '../screens/access/BlockedNotice';
import {HomeScreen} from '../screens/home/HomeScreen';
import {screens} from './domains';

type AnyScreen = ComponentType<RouteProps<RouteName>>;

const loaded = new Map<RouteName, AnyScreen>([['Home', HomeScreen as AnyScreen]]);

export async function loadScreen(name: RouteName): Promise<void> {
  const code = await screens[name].load?.();
  if (code) {
    loaded.set(name, code);
  }
}

/** A failure is met again, and shown, when the screen is opened. */
export const preloadScreen = (name: RouteName) => loadScreen(name).catch(() => {});

/** Loads a screen's code on first use. Unlike `lazy`, it never suspends for code already here. */
function useScreenCode(name: RouteName): AnyScreen | undefined {
  const [, rerender] = useReducer(count => count + 1, 0);
  const [failure, setFailure] = useState<unknown>();
  const code = loaded.get(name);
  useEffect(() => {
    if (!code) {
      loadScreen(name).then(rerender, setFailure);
    }
  }, [code, name]);
  if (failure) {
    throw failure;
  }
  return code;
}

/** Code that is on the device arrives sooner than this, and must not flash a spinner. */
const SLOW_CODE_MS = 300;

function AwaitingCode({title}: {title: string}) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_CODE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow ? (
    <Screen title={title}>
      <LoadingView what="this screen" />
    </Screen>
  ) : null;
}

function InStack({navigation, route, children}: RouteProps<RouteName> & {children: ReactNode}) {
  const isCurrent = useIsFocused();
  const isFirst = useNavigationState(state => state.routes[0]?.key === route.key);
  const place = useMemo(
    () => ({isCurrent, goBack: isFirst ? undefined : navigation.goBack}),
    [isCurrent, isFirst, navigation],
  );
  return (
    <Navigation value={navigation}>
      <ScreenPlace value={place}>{children}</ScreenPlace>
    </Navigation>
  );
}

/** Every route's component: its screen, or the blocking notice in its place. */
export function LazyScreen(props: RouteProps<RouteName>) {
  const {title, openWhenBlocked} = screens[props.route.name];
  const Code = useScreenCode(props.route.name);
  const block = useAccountBlock();
  const screen = Code ? <Code {...props} /> : <AwaitingCode title={title} />;
  return (
    <InStack {...props}>
      {block && !openWhenBlocked ? <BlockedNotice block={block} /> : screen}
    </InStack>
  );
}
