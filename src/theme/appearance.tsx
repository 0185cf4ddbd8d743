import {createContext, type ReactNode, useContext, useEffect, useMemo, useState} from 'react';
import {useColorScheme} from 'react-native';
import {deviceStorage} from '../api/storage';
import {type Palette, palettes} from './tokens';

type Scheme = keyof typeof palettes;

const SCHEME_KEY = 'scheme';

const Appearance = createContext({palette: palettes.light, chooseScheme(_scheme: Scheme) {}});

export const usePalette = (): Palette => useContext(Appearance).palette;
export const useChooseScheme = () => useContext(Appearance).chooseScheme;

/** Follows the system's light or dark setting until the subscriber chooses one. */
export function AppearanceProvider({children}: {children: ReactNode}) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [chosen, setChosen] = useState<Scheme | null>();
  useEffect(() => {
    deviceStorage.read<Scheme>(SCHEME_KEY).then(setChosen, () => setChosen(null));
  }, []);

  const palette = palettes[chosen ?? system];
  const appearance = useMemo(
    () => ({
      palette,
      chooseScheme(scheme: Scheme) {
        setChosen(scheme);
        deviceStorage.write(SCHEME_KEY, scheme);
      },
    }),
    [palette],
  );

  // Waiting for the stored choice avoids a flash of the other theme.
  return chosen === undefined ? null : <Appearance value={appearance}>{children}</Appearance>;
}
