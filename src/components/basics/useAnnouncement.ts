import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {announce} from './screenReader';

/** Announces a message when it appears or changes, unless its screen lies under another. */
export function useAnnouncement(message: string | undefined | false): void {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (message && (screen?.isFocused() ?? true)) {
      announce(message);
    }
  }, [message, screen]);
}
