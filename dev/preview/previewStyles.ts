import { Dimensions } from 'react-native';

import { TYPOGRAPHY } from '../../src/constants/theme';

// On a phone a Text's left and right follow the layout direction. In a browser they are physical.
const DIRECTION_RULES = `
  div[style*="text-align: left"], :is(h1, span, a)[style*="text-align: left"] { text-align: start !important; }
  div[style*="text-align: right"], :is(h1, span, a)[style*="text-align: right"] { text-align: end !important; }
`;

// A browser clips an input's text to its line box, and draws a focus ring over the app's own.
const INPUT_RULES =
  'input { line-height: 1.8; outline: none; } ::placeholder { overflow: visible; }';

/** A Text's variant is recognized by its font size and line height, so each pair must be unique. */
function createTextScaleRules(textScale: number): string {
  return Object.entries(TYPOGRAPHY)
    .map(([variant, { fontSize, lineHeight, maxScale }]) => {
      const scale = Math.min(textScale, maxScale);
      const textSelector = `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]`;
      return `${textSelector} {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight * scale}px !important;
      }
      ${variant === 'input' ? `input { font-size: ${fontSize * scale}px !important; }` : ''}`;
    })
    .join('\n');
}

/** Makes the browser align and scale text as a phone does. */
export function installPreviewStyles(textScale: number): void {
  const style = document.createElement('style');
  style.textContent =
    DIRECTION_RULES + INPUT_RULES + (textScale === 1 ? '' : createTextScaleRules(textScale));
  document.head.append(style);

  // react-native-web has no system text size, and resets fontScale to 1 on each resize.
  const reportTextScale = (): void => {
    Dimensions.get('window').fontScale = textScale;
  };
  reportTextScale();
  Dimensions.addEventListener('change', reportTextScale);
}
