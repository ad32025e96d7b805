import { createStore, type StoreApi } from 'zustand/vanilla';

import { FREE_CALCULATION_LIMIT, MAX_CALCULATION_COUNT } from '../constants/limits';
import type { Calculation } from '../domain/calculation';
import { calculationSchema } from '../domain/recordSchemas';
import { sortNewestFirst } from '../domain/sortNewestFirst';
import { CALCULATION_KEY_PREFIX, getCalculationKey } from './persistence/recordFormat';
import type { DeleteOutcome } from './persistence/recordRepository';
import type { SaveOutcome, StoreDependencies } from './storeDependencies';

export interface CalculationsState {
  /** Newest first. */
  calculations: Calculation[];
  unreadableCount: number;
  readStoredRecords(): void;
  /** The limit that one more calculation would exceed, or null. */
  findReachedLimit(): 'limitReached' | 'storageFull' | null;
  /** Adds `calculation`, or replaces the one with its id. Only adding is subject to the limits. */
  saveCalculation(calculation: Calculation): Promise<SaveOutcome>;
  deleteCalculation(id: string): Promise<DeleteOutcome>;
}

export function createCalculationsStore(
  { repository, enqueueMutation }: StoreDependencies,
  checkPremium: () => boolean,
): StoreApi<CalculationsState> {
  return createStore((set, get) => ({
    calculations: [],
    unreadableCount: 0,

    readStoredRecords() {
      const { records, unreadableCount } = repository.readRecords(
        CALCULATION_KEY_PREFIX,
        calculationSchema,
      );
      set({ calculations: sortNewestFirst(records), unreadableCount });
    },

    findReachedLimit() {
      const calculationCount = get().calculations.length;
      if (calculationCount >= MAX_CALCULATION_COUNT) return 'storageFull';
      return calculationCount >= FREE_CALCULATION_LIMIT && !checkPremium() ? 'limitReached' : null;
    },

    saveCalculation: (calculation) =>
      enqueueMutation(async () => {
        const others = get().calculations.filter(({ id }) => id !== calculation.id);
        const isNew = others.length === get().calculations.length;
        const reachedLimit = isNew ? get().findReachedLimit() : null;
        if (reachedLimit) return reachedLimit;

        const outcome = await repository.writeRecords([
          [getCalculationKey(calculation.id), calculation],
        ]);
        if (outcome === 'saved') set({ calculations: sortNewestFirst([calculation, ...others]) });
        return outcome;
      }),

    deleteCalculation: (id) =>
      enqueueMutation(async () => {
        const outcome = await repository.deleteRecord(getCalculationKey(id));
        if (outcome === 'deleted') {
          set({ calculations: get().calculations.filter((calculation) => calculation.id !== id) });
        }
        return outcome;
      }),
  }));
}
