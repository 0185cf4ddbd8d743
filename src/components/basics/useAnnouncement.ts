import {useEffect, useEffectEvent} from 'react';
import {useScreenPlace} from './screenPlace';
import {announce} from './screenReader';

/** Announces a message when it appears or changes, unless its screen lies under another. */
export function useAnnouncement(message: string | undefined | false): void {
  const {isCurrent} = useScreenPlace();
  const say = useEffectEvent((words: string) => isCurrent && announce(words));
  useEffect(() => {
    if (message) {
      say(message);
    }
  }, [message]);
}
