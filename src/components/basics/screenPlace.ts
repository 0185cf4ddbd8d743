import {createContext, useContext} from 'react';

interface Place {
  /** False under another screen, and until the navigator is up. */
  isCurrent: boolean;
  /** The first screen of the stack has none. */
  goBack?(): void;
}

/** All that the kit knows of navigation, so that Home can be drawn before the navigator loads. */
export const ScreenPlace = createContext<Place>({isCurrent: true});

export const useScreenPlace = () => useContext(ScreenPlace);
