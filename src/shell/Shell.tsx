// All that loads after the saved balance is painted.
import type {InitialState} from '@react-navigation/native';
import {useEffect} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import type {SessionState} from '../api/session';
import {awaitedScreen} from '../navigation/awaitedLink';
import {Domains} from '../navigation/domain';
import {PaperTheme} from '../theme/PaperTheme';
import {domains, screenNames} from './domains';
import {preloadScreen} from './LazyScreen';
import {MemberShell} from './MemberShell';
import {linkedPlace, Navigator} from './Navigator';

const AT_WELCOME = {routes: [{name: 'Welcome'}]};
const AT_SIGN_IN = {routes: [{name: 'Welcome'}, {name: 'SignIn'}]};
const AT_HOME = {routes: [{name: 'Home'}]};

export interface ShellProps {
  session: Exclude<SessionState, {status: 'restoring'}>;
  /** Outlives each session. */
  places: {last?: {userId: string; state?: InitialState}; linked?: InitialState};
  startsWithMenu?: boolean;
}

/** Shows the guest's or the subscriber's screens, and returns them to their place after expiry. */
function Screens({session, places, startsWithMenu}: ShellProps) {
  // Before anyone has been signed in, a browser's address picks the screen.
  const {last} = places;
  if (session.status === 'guest') {
    places.linked ??= linkedPlace();
    if (last && !session.expired) {
      last.state = AT_HOME;
    }
    return (
      <Navigator
        audience="guest"
        initialState={session.expired ? AT_SIGN_IN : last && AT_WELCOME}
      />
    );
  }
  const {userId} = session;
  const resumed = last?.userId === userId ? last.state : AT_HOME;
  return (
    <MemberShell startsWithMenu={startsWithMenu}>
      <Navigator
        audience="member"
        initialState={last ? resumed : places.linked}
        onPlaceChange={state => (places.last = {userId, state})}
      />
    </MemberShell>
  );
}

/** With its code here, a screen that has been asked for is drawn as soon as the navigator is up. */
export const preloadAwaitedScreen = () =>
  Promise.all(screenNames.filter(name => name === awaitedScreen()).map(preloadScreen));

export function Shell(props: ShellProps) {
  const isGuest = props.session.status === 'guest';
  useEffect(() => {
    if (isGuest) {
      domains.forEach(domain => domain.onSignedOut?.());
    }
  }, [isGuest]);

  return (
    <GestureHandlerRootView>
      <PaperTheme>
        <Domains value={domains}>
          <Screens {...props} />
        </Domains>
      </PaperTheme>
    </GestureHandlerRootView>
  );
}
