/** The admin's paged lists, for the active school. */

import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSchool } from '@/hooks/useMembership';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import {
  type DeletionRequestPage,
  type InvitePage,
  listDeletionRequestsInfiniteOptions,
  listInvitesInfiniteOptions,
  listMembersInfiniteOptions,
  listUnreachablePupilsInfiniteOptions,
  type MemberPage,
  type UnreachablePupilPage,
} from '@/services/api/generated';
import { keepResultsWhileOnline } from '@/services/api/keepResultsWhileOnline';
import { cursorPagination } from '@/services/api/pagination';

const PAGE_SIZE = 50;

type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>, unknown>;

function usePageParameters(): { school_id: string; limit: number } {
  return { school_id: useSchool().id, limit: PAGE_SIZE };
}

export function useMemberPages(isStaff: boolean, search: string): PagedQuery<MemberPage> {
  const query = { ...usePageParameters(), is_staff: isStaff, search: useDebouncedValue(search) };
  return useScreenInfiniteQuery({
    ...listMembersInfiniteOptions({ query }),
    ...cursorPagination,
    placeholderData: keepResultsWhileOnline,
  });
}

export function useInvitePages(): PagedQuery<InvitePage> {
  const query = usePageParameters();
  return useScreenInfiniteQuery({ ...listInvitesInfiniteOptions({ query }), ...cursorPagination });
}

export function useUnreachablePupilPages(classId?: string): PagedQuery<UnreachablePupilPage> {
  const query = { ...usePageParameters(), class_id: classId };
  return useScreenInfiniteQuery({
    ...listUnreachablePupilsInfiniteOptions({ query }),
    ...cursorPagination,
  });
}

export function usePendingDeletionRequestPages(): PagedQuery<DeletionRequestPage> {
  const options = listDeletionRequestsInfiniteOptions({
    query: { ...usePageParameters(), state: 'pending' },
  });
  return useScreenInfiniteQuery({ ...options, ...cursorPagination });
}
