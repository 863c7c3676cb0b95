/** Sheets that search on the server, since a school has thousands of pupils and parents. */

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  ListRow,
  NoSearchResults,
  Notice,
  QueryBoundary,
  SearchField,
  Sheet,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSchool } from '@/hooks/useMembership';
import {
  listMembersOptions,
  listPupilsOptions,
  type Member,
  type Pupil,
} from '@/services/api/generated';
import type { Page } from '@/services/api/pagination';
import { getSearchCacheTime, keepResultsWhileOnline } from '@/services/queries/search';
import { formatRegisterName } from '@/utils/formatting/names';

import { MemberRow } from './MemberRow';

const MAX_RESULT_COUNT = 20;

interface Search {
  value: string;
  onChange: (value: string) => void;
  parameters: { school_id: string; search: string; limit: number };
}

function useSearch(): Search {
  const [value, onChange] = useState('');
  const search = useDebouncedValue(value);
  return {
    value,
    onChange,
    parameters: { school_id: useSchool().id, search, limit: MAX_RESULT_COUNT },
  };
}

interface PickerProps<Item> {
  excludedIds?: string[];
  onSelect: (item: Item) => void;
  onClose: () => void;
}

interface PickerSheetProps<Item> extends PickerProps<Item> {
  title: string;
  searchLabel: string;
  emptyMessage: string;
  search: Search;
  query: UseQueryResult<Page<Item>, unknown>;
  renderRow: (item: Item, onPress: () => void) => ReactElement;
}

function PickerSheet<Item extends { id: string }>(props: PickerSheetProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { search, query, excludedIds = [], onClose } = props;
  const items = query.data?.items.filter(({ id }) => !excludedIds.includes(id)) ?? [];
  const emptyState = search.parameters.search ? (
    <NoSearchResults />
  ) : (
    <Notice icon="information-circle" message={props.emptyMessage} />
  );

  function selectItem(item: Item): void {
    onClose();
    props.onSelect(item);
  }

  return (
    <Sheet title={props.title} onClose={onClose}>
      <SearchField label={props.searchLabel} value={search.value} onChange={search.onChange} />
      <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {({ next_cursor }) => (
          <View>
            {items.length === 0 && emptyState}
            {items.map((item) => props.renderRow(item, () => selectItem(item)))}
            {next_cursor !== null && (
              <Text variant="secondary" className="text-center">
                {t('common.searchForMore')}
              </Text>
            )}
          </View>
        )}
      </QueryBoundary>
    </Sheet>
  );
}

export function PupilPickerSheet(props: PickerProps<Pupil> & { title?: string }): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useQuery({
    ...listPupilsOptions({ query: search.parameters }),
    placeholderData: keepResultsWhileOnline,
    gcTime: getSearchCacheTime(search.parameters.search),
  });

  return (
    <PickerSheet
      {...props}
      title={props.title ?? t('members.children.pickerTitle')}
      searchLabel={t('pupils.find')}
      emptyMessage={t('members.children.noPupils')}
      search={search}
      query={query}
      renderRow={(pupil, onPress) => (
        <ListRow
          key={pupil.id}
          title={formatRegisterName(pupil)}
          subtitle={pupil.class_name}
          leading={<Avatar name={formatRegisterName(pupil)} />}
          onPress={onPress}
        />
      )}
    />
  );
}

export function ParentPickerSheet(props: PickerProps<Member>): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useQuery({
    ...listMembersOptions({ query: { ...search.parameters, role: 'parent', active: true } }),
    placeholderData: keepResultsWhileOnline,
    gcTime: getSearchCacheTime(search.parameters.search),
  });

  return (
    <PickerSheet
      {...props}
      title={t('members.parents.linkExisting')}
      searchLabel={t('members.searchParents')}
      emptyMessage={t('members.parents.noneToLink')}
      search={search}
      query={query}
      renderRow={(member, onPress) => (
        <MemberRow key={member.id} member={member} onPress={onPress} />
      )}
    />
  );
}
