import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  darkAccents,
  darkColors,
  lightAccents,
  lightColors,
  type Accent,
  type AccentName,
  type Colors,
} from './tokens';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  accents: Record<AccentName, Accent>;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors, accents: lightAccents },
  dark: { scheme: 'dark', colors: darkColors, accents: darkAccents },
};

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles of the current theme. Each scheme's styles are created once. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(
      createStyles(theme),
    ));
  };
}
