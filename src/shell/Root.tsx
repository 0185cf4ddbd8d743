import {type ComponentType, useEffect, useRef, useState} from 'react';
import {useSession} from '../api/session';
import {UserScope} from '../api/UserScope';
import {EarlyHome} from './EarlyHome';
import type {ShellProps} from './Shell';

/** The shell draws Home afresh, which would lose a tap that has begun. */
const TAP_MS = 250;

let loaded: {Shell: ComponentType<ShellProps>} | undefined;

/** Paints the saved balance first, and then loads the shell. */
function Launch(props: ShellProps) {
  const [code, setCode] = useState(loaded);
  const [isDue, setDue] = useState(props.session.status === 'guest');
  const [menuAsked, setMenuAsked] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const tap = useRef<Promise<void>>(undefined);

  useEffect(() => {
    async function load() {
      loaded = await import('./Shell');
      await tap.current;
      setCode(loaded);
    }
    if (isDue && !code) {
      load().catch(setFailure);
    }
  }, [isDue, code]);

  if (failure) {
    throw failure;
  }
  if (code) {
    return <code.Shell {...props} startsWithMenu={menuAsked} />;
  }
  return props.session.status === 'member' ? (
    <EarlyHome
      onDone={() => setDue(true)}
      onTouch={() => (tap.current = new Promise(resolve => setTimeout(resolve, TAP_MS)))}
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
