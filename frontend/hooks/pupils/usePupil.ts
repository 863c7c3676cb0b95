import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getPupilOptions, type Pupil } from '@/services/api/generated';

export function usePupil(pupilId: string): UseQueryResult<Pupil> {
  return useScreenQuery(getPupilOptions({ path: { pupil_id: pupilId } }));
}
