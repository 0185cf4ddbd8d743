import {type ReactNode, useMemo} from 'react';
import {DefaultTheme, ThemeProvider} from 'react-native-paper';
import {usePalette} from './appearance';
import type {Palette} from './tokens';

function paperTheme(palette: Palette) {
  const {dark, link: primary, surface, background, heading: onSurface, bad: error} = palette;
  const colors = {primary, surface, background, onSurface, error, outlineVariant: palette.border};
  // Paper's Babel plugin knows no path for MD3DarkTheme, so importing it bundles all of Paper.
  return {...DefaultTheme, dark, colors: {...DefaultTheme.colors, ...colors}};
}

/** PaperProvider would add portals, which nothing uses, and a second copy of the icons. */
export function PaperTheme({children}: {children: ReactNode}) {
  const palette = usePalette();
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
