import { StyleSheet } from 'react-native';

import type { ColorScheme, Theme } from '@/assets/theme';

import { useTheme } from '@/context/ThemeContext';

/** Returns a hook for a style sheet that is built once per colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};

  return function useStyles(): Styles {
    const theme = useTheme();
    return (cache[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}
