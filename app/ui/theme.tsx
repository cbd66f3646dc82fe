import { darkPalette, lightPalette, type Palette } from '@inbox/core/palette';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

export type ColorName = keyof Palette;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
}

const lightTheme: Theme = { scheme: 'light', colors: lightPalette };
const darkTheme: Theme = { scheme: 'dark', colors: darkPalette };

const IsDarkForcedContext = createContext(false);

/** Renders `children` with the dark palette whatever the system setting is. */
export function ForceDarkTheme({ children }: PropsWithChildren): ReactNode {
  return <IsDarkForcedContext value>{children}</IsDarkForcedContext>;
}

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const isDarkForced = use(IsDarkForcedContext);
  return isDarkForced || systemScheme === 'dark' ? darkTheme : lightTheme;
}

/** Builds one style sheet per color scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightPalette)),
    dark: StyleSheet.create(buildStyles(darkPalette)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
