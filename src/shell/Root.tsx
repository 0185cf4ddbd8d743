import {type ComponentType, useEffect, useState} from 'react';
import {useSession} from '../api/session';
import {UserScope} from '../api/UserScope';
import {restoreAttempt} from '../screens/billing/payments/attempt';
import {EarlyHome, type Touch} from './EarlyHome';
import type {ShellProps} from './Shell';

/** A browser reports a tap up to this long after the finger has lifted. */
const CLICK_DELAY_MS = 350;

let loaded: {Shell: ComponentType<ShellProps>} | undefined;

async function loadShell() {
  const shell = await import('./Shell');
  await shell.preloadAwaitedScreen();
  return (loaded = shell);
}

/** Paints the saved balance first, and then loads the shell. */
function Launch(props: ShellProps) {
  const [code, setCode] = useState(loaded);
  const [isDue, setDue] = useState(props.session.status === 'guest');
  const [menuAsked, setMenuAsked] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const [touch, setTouch] = useState<Touch>('none');

  useEffect(() => {
    if (isDue && !code) {
      loadShell().then(setCode, setFailure);
    }
  }, [isDue, code]);

  useEffect(() => {
    if (touch === 'lifted') {
      const timer = setTimeout(() => setTouch('none'), CLICK_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [touch]);

  if (failure) {
    throw failure;
  }
  // The shell draws Home afresh, which would lose a tap that has begun.
  if (code && touch === 'none') {
    return <code.Shell {...props} startsWithMenu={menuAsked} />;
  }
  return props.session.status === 'member' ? (
    <EarlyHome
      onDone={() => setDue(true)}
      onTouchChange={setTouch}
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
    <UserScope key={userId ?? 'guest'} userId={userId} onRestored={restoreAttempt}>
      <Launch session={session} places={places} />
    </UserScope>
  );
}
