import type { Settings } from '../domain/settings';
import { useSettings } from './storeSelectors';
import { useFeedback } from './useFeedback';

/** The returned function shows a failed write to the user and resolves to whether it saved. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const updateSettings = useSettings((state) => state.updateSettings);
  const { showWriteError } = useFeedback();
  return async (changes) => {
    const outcome = await updateSettings(changes);
    if (outcome !== 'saved') showWriteError(outcome);
    return outcome === 'saved';
  };
}
