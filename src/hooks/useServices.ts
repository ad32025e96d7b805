import type { Services } from '../services/types';
import { useStores } from './useStores';

export function useServices(): Services {
  return useStores().services;
}
