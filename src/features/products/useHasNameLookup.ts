import { useGetCapabilitiesQuery } from '@/api/generated/api';

/** True until the server says otherwise: it refuses an unavailable lookup without using quota. */
export function useHasNameLookup(): boolean {
  return useGetCapabilitiesQuery().data?.nameLookup ?? true;
}
