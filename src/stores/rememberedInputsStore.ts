import { createStore, type StoreApi } from 'zustand/vanilla';

import { rememberedInputsSchema } from '../domain/recordSchemas';
import type { RememberedInputs } from '../domain/rememberedInputs';
import { REMEMBERED_INPUTS_KEY } from './persistence/recordFormat';
import type { WriteOutcome } from './persistence/recordRepository';
import type { StoreDependencies } from './storeDependencies';

export interface RememberedInputsState {
  rememberedInputs: RememberedInputs;
  isRecordUnreadable: boolean;
  readStoredRecords(): void;
  rememberInputs(changes: RememberedInputs): Promise<WriteOutcome>;
}

export function createRememberedInputsStore({
  repository,
  enqueueMutation,
}: StoreDependencies): StoreApi<RememberedInputsState> {
  return createStore((set, get) => ({
    rememberedInputs: {},
    isRecordUnreadable: false,

    readStoredRecords() {
      const { records, unreadableCount } = repository.readRecords(
        REMEMBERED_INPUTS_KEY,
        rememberedInputsSchema,
      );
      set({ rememberedInputs: records[0] ?? {}, isRecordUnreadable: unreadableCount > 0 });
    },

    rememberInputs: (changes) =>
      enqueueMutation(async () => {
        const rememberedInputs = { ...get().rememberedInputs, ...changes };
        const outcome = await repository.writeRecords([[REMEMBERED_INPUTS_KEY, rememberedInputs]]);
        if (outcome === 'saved') set({ rememberedInputs });
        return outcome;
      }),
  }));
}
