import { Platform } from 'react-native';
import type { TailwindFn } from 'twrnc';
// The package's main entry resolves a second, default configuration when it loads.
import { create } from 'twrnc/create';

import { COLORS, RADII, type Colors, type ColorScheme } from '../constants/theme';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** Colour classes use the token names, as in `bg-surfaceMuted`. */
  tw: TailwindFn;
}

// left and right swap after an Arabic cold start but not after a live switch, so styles use the
// logical sides, for which twrnc has no classes.
const LOGICAL_PROPERTIES = {
  ms: 'marginStart',
  me: 'marginEnd',
  ps: 'paddingStart',
  pe: 'paddingEnd',
  start: 'start',
  end: 'end',
};
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 8];
const POINTS_PER_STEP = 4;

const LOGICAL_UTILITIES = Object.fromEntries(
  Object.entries(LOGICAL_PROPERTIES).flatMap(([prefix, property]) =>
    SPACING_STEPS.flatMap((step) => [
      [`${prefix}-${step}`, { [property]: step * POINTS_PER_STEP }],
      [`-${prefix}-${step}`, { [property]: -step * POINTS_PER_STEP }],
    ]),
  ),
);

/** With the tokens, these replace Tailwind's palette, which is slow to resolve. */
const BASIC_COLORS = { black: '#000000', white: '#ffffff', transparent: 'transparent' };

function createTheme(colorScheme: ColorScheme): Theme {
  const colors = COLORS[colorScheme];
  const tw = create(
    {
      theme: { colors: { ...BASIC_COLORS, ...colors }, extend: { borderRadius: RADII } },
      plugins: [{ handler: ({ addUtilities }) => addUtilities(LOGICAL_UTILITIES) }],
    },
    Platform.OS,
    Platform.constants?.reactNativeVersion,
  );
  return { colorScheme, colors, tw };
}

const themes: Partial<Record<ColorScheme, Theme>> = {};

/** Creates each theme once, on first use. */
export function getTheme(colorScheme: ColorScheme): Theme {
  return (themes[colorScheme] ??= createTheme(colorScheme));
}
