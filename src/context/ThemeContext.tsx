import type { ReactElement, ReactNode } from 'react';

import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import type { ColorScheme, Theme } from '@/assets/theme';

import { themes } from '@/assets/theme';

export type Appearance = 'system' | ColorScheme;

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

const ThemeContext = createContext<Theme>(themes.dark);

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
