import { useGetCapabilitiesQuery, type TierLimit } from '@/api/generated/api';

/** Removes the features that this server does not have, so that none is advertised. */
export function useOfferedLimits(limits: TierLimit[]): TierLimit[] {
  const { data: capabilities } = useGetCapabilitiesQuery();
  return limits.filter(
    ({ resource }) => resource !== 'deep_research' || capabilities?.deepResearch,
  );
}
