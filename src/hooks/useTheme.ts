import { createContext, useContext } from 'react';

import type { Theme } from './getTheme';

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeContext provider.');
  return theme;
}
