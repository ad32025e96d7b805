/**
 * The app's mark: a three-quarter ring around a check, both stroked with round caps and joins.
 * The in-app logo and scripts/renderIcons.ts draw it; run `npm run icons` after a change.
 */
export const MARK = {
  viewBoxSize: 100,
  cornerRadius: 27,
  ringPath: 'M50 22A28 28 0 1 1 22 50',
  checkPath: 'M38 51L47 60L64 41',
  ringStrokeWidth: 9,
  checkStrokeWidth: 8,
  backgroundColor: '#0B5D55',
  ringColor: '#7FE0C3',
  checkColor: '#FFFFFF',
} as const;
