import type {InitialState} from '@react-navigation/native';
import {useRef} from 'react';
import {useSession} from '../api/session';
import {UserScope} from '../api/UserScope';
import {MemberShell} from './MemberShell';
import {linkedPlace, Navigator} from './Navigator';

const AT_WELCOME = {routes: [{name: 'Welcome'}]};
const AT_SIGN_IN = {routes: [{name: 'Welcome'}, {name: 'SignIn'}]};
const AT_HOME = {routes: [{name: 'Home'}]};

/** Shows the guest's or the subscriber's screens, and returns them to their place after expiry. */
export function Root() {
  const session = useSession();
  const lastPlace = useRef<{userId: string; state?: InitialState}>(undefined);
  const awaitedPlace = useRef<InitialState>(undefined);

  if (session.status === 'restoring') {
    return null;
  }
  // Before anyone has been signed in, a browser's address picks the screen.
  const last = lastPlace.current;
  if (session.status === 'guest') {
    awaitedPlace.current ??= linkedPlace();
    if (last && !session.expired) {
      last.state = AT_HOME;
    }
    return (
      <UserScope key="guest">
        <Navigator
          audience="guest"
          initialState={session.expired ? AT_SIGN_IN : last && AT_WELCOME}
        />
      </UserScope>
    );
  }
  const {userId} = session;
  const resumed = last?.userId === userId ? last.state : AT_HOME;
  return (
    <UserScope key={userId} userId={userId}>
      <MemberShell>
        <Navigator
          audience="member"
          initialState={last ? resumed : awaitedPlace.current}
          onPlaceChange={state => (lastPlace.current = {userId, state})}
        />
      </MemberShell>
    </UserScope>
  );
}
