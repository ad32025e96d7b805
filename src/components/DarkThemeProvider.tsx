import type { ReactElement, ReactNode } from 'react';

import { getTheme } from '../hooks/getTheme';
import { ThemeContext } from '../hooks/useTheme';

/** For controls on a surface that is dark in both themes, such as a SummaryCard or the camera. */
export function DarkThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={getTheme('dark')}>{children}</ThemeContext>;
}
