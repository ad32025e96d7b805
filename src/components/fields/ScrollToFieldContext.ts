import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing FormBody to `field`. Null outside a FormBody. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);
