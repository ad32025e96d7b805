/** HTML in which every value has been escaped. */
export interface Markup {
  readonly source: string;
}

/** `false`, null and undefined render nothing. */
type MarkupValue = string | number | Markup | false | null | undefined | MarkupValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: MarkupValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.source : escapeText(String(value));
}

/** A template tag that escapes each interpolated string, and nests the results of other calls. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  };
}
