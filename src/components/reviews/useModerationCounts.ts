import { useQuery } from '@tanstack/react-query';
import { getModerationCountsOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { ModerationCounts } from '@/api/generated/types.gen';
import { usePollingOptions } from '../usePollingOptions';

export function useModerationCounts(): ModerationCounts | undefined {
  return useQuery({ ...getModerationCountsOptions(), ...usePollingOptions() }).data;
}
