import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Divider,
  EmptyState,
  NoSearchResults,
  QueryBoundary,
  ScreenList,
  SearchField,
  SkeletonRows,
} from '@/components/ui';
import { useMemberPages } from '@/hooks/members/useMemberLists';
import { listPageItems } from '@/services/api/pagination';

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
  const query = useMemberPages(isStaff, search);

  return (
    <>
      <SearchField
        label={t(isStaff ? 'members.searchStaff' : 'members.searchParents')}
        value={search}
        onChange={setSearch}
        className="mx-5 mb-3"
      />
      <QueryBoundary query={query} skeleton={<SkeletonRows />}>
        {({ pages }) => (
          <ScreenList
            data={listPageItems(pages)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <MemberRow member={item} />}
            pagination={query}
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
        )}
      </QueryBoundary>
    </>
  );
}
