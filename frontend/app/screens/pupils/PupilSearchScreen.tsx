import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { NoFilterMatches } from '@/components/alerts/NoFilterMatches';
import { PupilRow } from '@/components/pupils/PupilRow';
import {
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  NoSearchResults,
  OptionSheet,
  PagedList,
  SearchField,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSchool } from '@/hooks/useMembership';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import type { Gender, PupilFilter } from '@/services/api/generated';
import { listPupilsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { getSearchCacheTime } from '@/services/queries/search';
import { GENDERS } from '@/utils/domain/pupilValues';

type SearchFilter = Exclude<PupilFilter, 'enrolled'>;

const PAGE_SIZE = 40;
const FILTERS: SearchFilter[] = ['all', 'at_risk', 'chronically_absent', 'dropouts', 'withdrawn'];

export function PupilSearchScreen({ route }: ScreenProps<'PupilSearch'>): ReactElement {
  const { t } = useTranslation();
  const { schoolId, filter: initialFilter = 'all' } = route.params;
  const school = useSchool(schoolId);
  const [search, setSearch] = useState('');
  const [gender, setGender] = useState<Gender>();
  const [filter, setFilter] = useState<SearchFilter>(initialFilter);
  const [isPickingFilter, setIsPickingFilter] = useState(false);
  const filters = { school_id: schoolId, filter, gender, search: useDebouncedValue(search.trim()) };
  const query = useScreenInfiniteQuery({
    ...listPupilsInfiniteOptions({ query: { ...filters, limit: PAGE_SIZE } }),
    gcTime: getSearchCacheTime(filters.search),
  });

  function clearFilters(): void {
    setFilter('all');
    setGender(undefined);
  }

  function renderEmptyState(): ReactElement {
    if (filter !== 'all' || gender) return <NoFilterMatches onClear={clearFilters} />;
    if (search) return <NoSearchResults />;
    return (
      <EmptyState
        icon="people"
        title={t('pupils.search.emptyTitle')}
        message={t('pupils.search.emptyMessage')}
      />
    );
  }

  return (
    <StackScreen title={t('pupils.search.title')} subtitle={school.name}>
      <View className="gap-1 px-5 pb-1">
        <SearchField label={t('pupils.find')} value={search} onChange={setSearch} />
        <ChipRow>
          <Chip
            role="button"
            label={t(`pupils.search.filters.${filter}`)}
            isSelected={filter !== 'all'}
            trailingIcon="chevron-down"
            onPress={() => setIsPickingFilter(true)}
          />
          {GENDERS.map((value) => (
            <Chip
              key={value}
              label={t(`common.genderPlural.${value}`)}
              isSelected={value === gender}
              onPress={() => setGender(value === gender ? undefined : value)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        query={query}
        skeleton={<SkeletonRows rowCount={8} />}
        keyExtractor={(pupil) => pupil.id}
        renderItem={({ item }) => <PupilRow pupil={item} showsClass />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderEmptyState()}
      />
      {isPickingFilter && (
        <OptionSheet
          title={t('pupils.search.title')}
          options={FILTERS.map((value) => ({
            value,
            label: t(`pupils.search.filters.${value}`),
            description: t(`pupils.search.descriptions.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
          onClose={() => setIsPickingFilter(false)}
        />
      )}
    </StackScreen>
  );
}
