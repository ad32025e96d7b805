import * as fc from 'fast-check';

/** The seed is fixed, so a failure repeats on every machine. */
export function assertProperty<Values>(property: fc.IProperty<Values>): void {
  fc.assert(property, { seed: 20270110, numRuns: 300 });
}
