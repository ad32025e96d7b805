/** unrelated: a date that is not the scanned document's own, such as a stamp's. */
export type DateRole = 'birth' | 'issue' | 'expiry' | 'unrelated';

export interface DateLabel {
  role: DateRole;
  startIndex: number;
  endIndex: number;
}

// Arabic is written without hamza, as normalizeScannedText leaves it.
const LABEL_SOURCES: Record<DateRole, string[]> = {
  birth: [
    '(?<!place ?[o0]f ?)b[il1]r[tl]h',
    String.raw`\bd\.?o\.?b\b`,
    'date de naissance',
    'تاريخ ال(?:ميلاد|ولاد)',
  ],
  issue: [
    'date ?(?:(?:&|and) place )?[o0]f ?[il1]ssu',
    '[il1]ssu[a-z1]{1,4} ?da',
    // "Issuing Date" with a letter lost or misread, or without its second word.
    String.raw`\b[il1]?(?:ss?u|ss)(?:[il1]?ng|e) ?d[a-z0]{1,3}\b`,
    String.raw`\b[il1]ssu[il1]ng(?=[ /:]*(?:$|\d|\n(?!place|auth|country|office)))`,
    'issued(?! (?:by|at|in))',
    'valid from',
    'date de delivrance',
    'تاريخ (?:ال)?اصدار',
  ],
  expiry: [
    'e?x[po](?:[il1]r|ry)',
    String.raw`\bexp\b`,
    'va[il1]{2}d ?(?:unt[il1]{2}|till|to|thru|through|up ?to)',
    'تاريخ (?:ال)?انتها',
    'صالحة? (?:حتى|لغاية)',
  ],
  unrelated: [
    String.raw`\b(?:seen|print(?:ed)?|received|verified|attested|certified|scanned|cancell?ed)\b`,
    String.raw`\b(?:appointment|arrival|departure|receipt|invoice|due|best before|use by)\b`,
    'entry date|date of entry|enter before|تاريخ الطباعة',
    // A time after a date marks a print or camera timestamp.
    String.raw`(?<=\d )\d\d:\d\d(?::\d\d)?(?!\S)`,
  ],
};

/** A residence visa can also show when its holder's passport or insurance expires. */
const OTHER_DOCUMENT =
  '(?:passport|insurance|policy|licen[cs]e|contract|labou?r|work permit|sponsor|establishment|' +
  'tenancy|medical|membership|warranty|offer|voucher|coupon|points|(?:ال)?(?:جواز|تامين|عقد))';
const OTHER_DOCUMENT_BEFORE = new RegExp(
  `${OTHER_DOCUMENT}(?:'s)?[ .:-]*(?:(?:card|date|of|is) )*$`,
  'i',
);
const OTHER_DOCUMENT_AFTER = new RegExp(
  String.raw`^\S*(?: date)?(?: of | \(| (?=[اج]))${OTHER_DOCUMENT}`,
  'i',
);
const QUALIFIER_LENGTH = 40;

function namesOtherDocument(text: string, { startIndex, endIndex }: DateLabel): boolean {
  return (
    OTHER_DOCUMENT_BEFORE.test(
      text.slice(Math.max(0, startIndex - QUALIFIER_LENGTH), startIndex),
    ) || OTHER_DOCUMENT_AFTER.test(text.slice(endIndex, endIndex + QUALIFIER_LENGTH))
  );
}

function findLabelsOfRole(text: string, role: DateRole): DateLabel[] {
  const pattern = new RegExp(LABEL_SOURCES[role].join('|'), 'gi');
  return [...text.matchAll(pattern)].map((match) => {
    const label = { role, startIndex: match.index, endIndex: match.index + match[0].length };
    return namesOtherDocument(text, label) ? { ...label, role: 'unrelated' } : label;
  });
}

/** The back of an Emirates ID has this label. The front, which has an issue date, does not. */
export function hasCardNumberLabel(text: string): boolean {
  return /card ?n(?:um|[o0]\b)|رقم البطاق/i.test(text);
}

/** Finds the date labels of normalised text. A bilingual label is found once per language. */
export function findDateLabels(text: string): DateLabel[] {
  const roles: DateRole[] = ['birth', 'issue', 'expiry', 'unrelated'];
  return roles.flatMap((role) => findLabelsOfRole(text, role));
}
