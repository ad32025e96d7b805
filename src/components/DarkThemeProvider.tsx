import type { ReactElement, ReactNode } from 'react';

import { createTheme, ThemeContext } from '../hooks/useTheme';

const DARK_THEME = createTheme('dark');

/** For controls on a surface that is dark in both themes, such as a SummaryCard or the camera. */
export function DarkThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={DARK_THEME}>{children}</ThemeContext>;
}
