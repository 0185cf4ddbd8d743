import {createContext, type ReactNode, useContext, useEffect, useMemo, useState} from 'react';
import {useColorScheme} from 'react-native';
import {DefaultTheme, PaperProvider} from 'react-native-paper';
import {deviceStorage} from '../api/storage';
import {type Palette, palettes} from './tokens';

type Scheme = keyof typeof palettes;

const SCHEME_KEY = 'scheme';

const Appearance = createContext({palette: palettes.light, chooseScheme(_scheme: Scheme) {}});

export const usePalette = (): Palette => useContext(Appearance).palette;
export const useChooseScheme = () => useContext(Appearance).chooseScheme;

function paperTheme(palette: Palette) {
  const {dark, link: primary, surface, background, heading: onSurface, bad: error} = palette;
  const colors = {primary, surface, background, onSurface, error, outlineVariant: palette.border};
  // Paper's Babel plugin knows no path for MD3DarkTheme, so importing it bundles all of Paper.
  return {...DefaultTheme, dark, colors: {...DefaultTheme.colors, ...colors}};
}

/** Follows the system's light or dark setting until the subscriber chooses one. */
export function AppearanceProvider({children}: {children: ReactNode}) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [chosen, setChosen] = useState<Scheme | null>();
  useEffect(() => {
    deviceStorage.read<Scheme>(SCHEME_KEY).then(setChosen, () => setChosen(null));
  }, []);

  const palette = palettes[chosen ?? system];
  const theme = useMemo(() => paperTheme(palette), [palette]);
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
  return chosen === undefined ? null : (
    <Appearance value={appearance}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </Appearance>
  );
}
