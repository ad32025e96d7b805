/** Keeps signed numbers, numeric dates and formulas in order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Lets a user's text take its own direction without reordering the sentence around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
