import {type ReactNode, useDeferredValue} from 'react';

/** Mounts its children just after what surrounds them, and after anything that a tap asks for. */
export function Deferred({when = true, children}: {when?: boolean; children: ReactNode}) {
  return useDeferredValue(true, !when) ? children : null;
}
