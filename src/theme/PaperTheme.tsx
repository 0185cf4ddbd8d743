import {type ReactNode, useMemo} from 'react';
import {DefaultTheme, PaperProvider} from 'react-native-paper';
import {usePalette} from './appearance';
import type {Palette} from './tokens';

function paperTheme(palette: Palette) {
  const {dark, link: primary, surface, background, heading: onSurface, bad: error} = palette;
  const colors = {primary, surface, background, onSurface, error, outlineVariant: palette.border};
  // Paper's Babel plugin knows no path for MD3DarkTheme, so importing it bundles all of Paper.
  return {...DefaultTheme, dark, colors: {...DefaultTheme.colors, ...colors}};
}

export function PaperTheme({children}: {children: ReactNode}) {
  const palette = usePalette();
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
