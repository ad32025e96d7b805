import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing FormScreen to `field`. Null outside a FormScreen. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);
