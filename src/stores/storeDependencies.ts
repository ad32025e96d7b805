import type { Services } from '../services/types';
import type { EnqueueTask } from './createTaskQueue';
import type { RecordRepository, WriteOutcome } from './persistence/recordRepository';

export interface StoreDependencies {
  services: Services;
  repository: RecordRepository;
  /** Serialises every read-check-write sequence on stored data. */
  enqueueMutation: EnqueueTask;
}

/** `limitReached` is the free tier's limit. `storageFull` applies to every user. */
export type SaveOutcome = WriteOutcome | 'limitReached';
