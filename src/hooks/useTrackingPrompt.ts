import type { TrackingStatus } from '../domain/settings';
import { useServices } from './useServices';

/** Shows the iOS tracking prompt. A prompt that fails to open leaves the status unknown. */
export function useTrackingPrompt(): () => Promise<TrackingStatus> {
  const { tracking } = useServices();
  return () => tracking.requestPermission().catch(() => 'unknown');
}
