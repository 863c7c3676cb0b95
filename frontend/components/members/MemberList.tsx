import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Divider,
  EmptyState,
  NoSearchResults,
  PagedList,
  SearchField,
  SkeletonRows,
} from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSchool } from '@/hooks/useMembership';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import { listMembersInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { PAGE_SIZE } from '@/services/api/pagination';
import { getSearchCacheTime, keepResultsWhileOnline } from '@/services/queries/search';

import { MemberRow } from './MemberRow';

interface MemberListProps {
  isStaff: boolean;
  /** Shown above the rows while there is no search. */
  header: ReactElement | null;
  onInviteParent: () => void;
}

export function MemberList({ isStaff, header, onInviteParent }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const filter = {
    school_id: useSchool().id,
    is_staff: isStaff,
    search: useDebouncedValue(search),
  };
  const query = useScreenInfiniteQuery({
    ...listMembersInfiniteOptions({ query: { ...filter, limit: PAGE_SIZE } }),
    placeholderData: keepResultsWhileOnline,
    gcTime: getSearchCacheTime(filter.search),
  });

  return (
    <>
      <SearchField
        label={t(isStaff ? 'members.searchStaff' : 'members.searchParents')}
        value={search}
        onChange={setSearch}
        className="mx-5 mb-3"
      />
      <PagedList
        query={query}
        skeleton={<SkeletonRows />}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MemberRow member={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={search === '' ? header : null}
        ListEmptyComponent={
          isStaff || search !== '' ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              icon="people"
              title={t('members.noParentsTitle')}
              message={t('members.noParentsMessage')}
              action={{ label: t('members.invite.titles.parent'), onPress: onInviteParent }}
            />
          )
        }
      />
    </>
  );
}
