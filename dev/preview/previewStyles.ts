import { Dimensions } from 'react-native';

import { TYPOGRAPHY } from '../../src/constants/theme';

// On a phone a Text's left and right follow the layout direction. In a browser they are physical.
const DIRECTION_RULES = `
  div[style*="text-align: left"], :is(h1, span, a)[style*="text-align: left"] { text-align: start !important; }
  div[style*="text-align: right"], :is(h1, span, a)[style*="text-align: right"] { text-align: end !important; }
  input:focus { outline: none; }
`;

function createTextScaleRules(textScale: number): string {
  return Object.values(TYPOGRAPHY)
    .map(({ fontSize, lineHeight, maxScale }) => {
      const scale = Math.min(textScale, maxScale);
      const sizeSelector = `[style*="font-size: ${fontSize}px"]`;
      return `${sizeSelector}[style*="line-height: ${lineHeight}px"], input${sizeSelector} {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight * scale}px !important;
      }`;
    })
    .join('\n');
}

/** Makes the browser align and scale text as a phone does. */
export function installPreviewStyles(textScale: number): void {
  const style = document.createElement('style');
  style.textContent = DIRECTION_RULES + (textScale === 1 ? '' : createTextScaleRules(textScale));
  document.head.append(style);

  // react-native-web has no system text size, and resets fontScale to 1 on each resize.
  const reportTextScale = (): void => {
    Dimensions.get('window').fontScale = textScale;
  };
  reportTextScale();
  Dimensions.addEventListener('change', reportTextScale);
}
