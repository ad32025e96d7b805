import type { DateLabel, DateRole } from './dateLabels';
import type { PrintedDate } from './printedDates';

export interface LabelledDate extends PrintedDate {
  /** Null unless the layout ties the date to one label. */
  role: DateRole | null;
  isAfterLabel: boolean;
  /** Lines to the nearest expiry label. Infinity if there is none or the date has its own caption. */
  expiryLabelDistance: number;
}

type Token = (DateLabel | PrintedDate) & { lineIndex: number };

/** Labels further apart than this are not one column. */
const MAX_COLUMN_LINE_DISTANCE = 3;

function isLabel(token: Token | undefined): token is Token & DateLabel {
  return token !== undefined && 'role' in token;
}

/** Words before the first date of a line without a known label are an unknown label. */
function hasCaption(text: string, { startIndex }: Token): boolean {
  const linePrefix = text.slice(text.lastIndexOf('\n', startIndex) + 1, startIndex);
  return /[a-z\u0621-\u064a]{4}/i.test(linePrefix);
}

/**
 * Returns the label next to tokens[index], unless that label is one of several in a row: the
 * recogniser then read labels and values as separate columns, possibly in different orders.
 */
function findAdjacentLabel(tokens: Token[], index: number): (Token & DateLabel) | undefined {
  const isValueFirst = !isLabel(tokens[0]) && isLabel(tokens[tokens.length - 1]);
  const step = isValueFirst ? 1 : -1;
  const label = tokens[index + step];
  if (!isLabel(label)) {
    return undefined;
  }
  for (let otherIndex = index + 2 * step; ; otherIndex += step) {
    const other = tokens[otherIndex];
    if (!isLabel(other) || Math.abs(other.lineIndex - label.lineIndex) > MAX_COLUMN_LINE_DISTANCE) {
      return label;
    }
    if (other.role !== label.role) {
      return undefined;
    }
  }
}

/** Gives each date the role of the label on its line or, failing that, on the line next to it. */
export function labelDates(
  text: string,
  dates: PrintedDate[],
  labels: DateLabel[],
): LabelledDate[] {
  const tokens: Token[] = [...dates, ...labels]
    .sort((first, second) => first.startIndex - second.startIndex)
    .map((token) => ({ ...token, lineIndex: text.slice(0, token.startIndex).split('\n').length }));
  const labelLines = new Set(tokens.filter(isLabel).map((token) => token.lineIndex));
  const dateLines = new Set(
    tokens.filter((token) => !isLabel(token)).map((token) => token.lineIndex),
  );
  const separateTokens = tokens.filter(
    ({ lineIndex }) => !(labelLines.has(lineIndex) && dateLines.has(lineIndex)),
  );
  const expiryLabels = tokens.filter((token) => isLabel(token) && token.role === 'expiry');

  return tokens.flatMap((token) => {
    if (isLabel(token)) {
      return [];
    }
    const isInline = labelLines.has(token.lineIndex);
    const getDistance = (other: Token): number => Math.abs(other.lineIndex - token.lineIndex);
    const lineTokens = tokens.filter((other) => getDistance(other) === 0);
    if (!isInline && hasCaption(text, lineTokens[0] ?? token)) {
      return { ...token, role: null, isAfterLabel: false, expiryLabelDistance: Infinity };
    }
    const neighbours = isInline ? lineTokens : separateTokens;
    const label = findAdjacentLabel(neighbours, neighbours.indexOf(token));
    const isLabelled = label !== undefined && getDistance(label) <= 1;
    return {
      ...token,
      role: isLabelled ? label.role : null,
      isAfterLabel: isLabelled && label.startIndex < token.startIndex,
      expiryLabelDistance: Math.min(...expiryLabels.map(getDistance)),
    };
  });
}
