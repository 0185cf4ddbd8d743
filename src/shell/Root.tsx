import {type ComponentType, useEffect, useState} from 'react';
import {useSession} from '../api/session';
import {UserScope} from '../api/UserScope';
import {EarlyHome} from './EarlyHome';
import type {ShellProps} from './Shell';

/** The shell draws Home afresh, which would lose a tap that has begun. So it waits this long for one. */
const LONGEST_TAP_MS = 1000;

let loaded: {Shell: ComponentType<ShellProps>} | undefined;

/** Paints the saved balance first, and then loads the shell. */
function Launch(props: ShellProps) {
  const [code, setCode] = useState(loaded);
  const [isDue, setDue] = useState(props.session.status === 'guest');
  const [menuAsked, setMenuAsked] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const [isTouched, setTouched] = useState(false);

  useEffect(() => {
    if (isDue && !code) {
      import('./Shell').then(shell => setCode((loaded = shell)), setFailure);
    }
  }, [isDue, code]);

  useEffect(() => {
    if (isTouched) {
      const timer = setTimeout(() => setTouched(false), LONGEST_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [isTouched]);

  if (failure) {
    throw failure;
  }
  if (code && !isTouched) {
    return <code.Shell {...props} startsWithMenu={menuAsked} />;
  }
  return props.session.status === 'member' ? (
    <EarlyHome
      onDone={() => setDue(true)}
      onTouchChange={setTouched}
      onMenu={() => setMenuAsked(true)}
    />
  ) : null;
}

export function Root() {
  const session = useSession();
  const [places] = useState({});
  if (session.status === 'restoring') {
    return null;
  }
  const userId = session.status === 'member' ? session.userId : undefined;
  return (
    <UserScope key={userId ?? 'guest'} userId={userId}>
      <Launch session={session} places={places} />
    </UserScope>
  );
}
