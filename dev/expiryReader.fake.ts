import type { ExpiryReader } from '../src/services/types';
import { delay } from './delay';

export interface FakeExpiryReader extends ExpiryReader {
  /** What every photo reads as. */
  text: string;
  isAvailable: boolean;
  delayInMilliseconds: number;
}

const SAMPLE_CARD_TEXT = [
  'UNITED ARAB EMIRATES',
  'Resident Identity Card',
  'Date of Birth: 17/04/1988',
  'Issuing Date: 03/09/2026',
  'Expiry Date: 02/09/2028',
].join('\n');

export function createFakeExpiryReader(): FakeExpiryReader {
  const reader: FakeExpiryReader = {
    text: SAMPLE_CARD_TEXT,
    isAvailable: true,
    delayInMilliseconds: 0,
    async readText() {
      if (reader.delayInMilliseconds > 0) await delay(reader.delayInMilliseconds);
      if (!reader.isAvailable) throw new Error('readText failed: isAvailable is false.');
      return reader.text;
    },
  };
  return reader;
}
