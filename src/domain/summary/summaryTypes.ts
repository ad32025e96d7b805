import type { TFunction } from 'i18next';

import type { Language } from '../language';

export interface Localization {
  t: TFunction;
  language: Language;
}

export interface SummaryRow {
  /** The terms of a breakdown add up to its total. A detail is not part of that sum. */
  kind: 'detail' | 'term' | 'total';
  label: string;
  value: string;
  /** Evaluated from left to right, it gives the magnitude of `value`. */
  working?: string;
  notes?: string[];
}

export interface SummaryNotice {
  tone: 'primary' | 'warning' | 'error';
  title: string;
  message: string;
}

export interface SummaryInput {
  label: string;
  value: string;
}

export interface GratuityBand {
  label: string;
  /** The band's width, relative to the other band's. */
  weight: number;
  /** 0 to 1. */
  filledFraction: number;
}

/** The parts of a summary that each calculation type builds for itself. */
export interface SummaryBody {
  rows: SummaryRow[];
  notices: SummaryNotice[];
  inputs: SummaryInput[];
  citations: string[];
  coverage: string;
  disclaimer: string;
  /** For a gratuity that has been earned. */
  bands?: GratuityBand[];
  /** For a settlement: the breakdown of its gratuity row. */
  gratuityRows?: SummaryRow[];
  /** For a settlement. */
  paymentNotice?: SummaryNotice;
}
