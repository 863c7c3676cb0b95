import { type UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  type PreviewSmsParentsData,
  previewSmsParentsOptions,
  type SmsParentPreview,
} from '@/services/api/generated';

export type SmsParentScope = PreviewSmsParentsData['query'];

export function useSmsParentPreview(
  query: SmsParentScope,
): UseQueryResult<SmsParentPreview, unknown> {
  // A confirmation applies to the pupils who have the phone now, not when it was cached.
  return useScreenQuery({ ...previewSmsParentsOptions({ query }), staleTime: 0 });
}
