import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExcuseCard } from '@/components/excuses/ExcuseCard';
import { EmptyState, QueryBoundary, ScreenList, SkeletonCards } from '@/components/ui';
import { type PupilHistory, usePupilHistory } from '@/hooks/reports/history/usePupilHistory';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { Excuse, Pupil } from '@/services/api/generated';
import type { AbsenceDay } from '@/utils/domain/absenceDays';

import { AbsenceDayCard } from './AbsenceDayCard';
import { AbsenceDaySheet } from './AbsenceDaySheet';
import { PupilHistoryHeader } from './PupilHistoryHeader';

function EmptyHistory({ tab, list }: PupilHistory): ReactElement | null {
  const { t } = useTranslation();
  if (!list) return null;
  return (
    <QueryBoundary isInline query={list.query} skeleton={<SkeletonCards cardCount={1} />}>
      {() =>
        tab === 'family' || tab === 'notes' ? (
          <EmptyState
            icon="mail-open"
            title={t(`excuses.empty.${tab}.title`)}
            message={t(`excuses.empty.${tab}.message`)}
          />
        ) : (
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('history.noAbsencesTitle')}
            message={t('history.noAbsencesMessage')}
          />
        )
      }
    </QueryBoundary>
  );
}

export function PupilHistoryList({ pupil }: { pupil: Pupil }): ReactElement {
  const navigation = useNavigation();
  const history = usePupilHistory(pupil);
  const today = useSchoolToday(pupil.school_id);
  const [selectedDate, selectDate] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<AbsenceDay | Excuse>>(null);

  const dayProps = {
    pupilId: pupil.id,
    today,
    canExcuse: history.canExcuse,
    canExplain: history.canExplain,
    onExplain(date: string): void {
      selectDate(null);
      navigation.navigate('ExcuseForm', { pupilId: pupil.id, date });
    },
  };

  return (
    <>
      <ScreenList
        ref={listRef}
        data={history.list?.items ?? []}
        pagination={history.list?.query}
        keyExtractor={(item) => ('lessons' in item ? item.date : item.id)}
        getItemType={(item) => ('lessons' in item ? 'day' : 'excuse')}
        renderItem={({ item }) =>
          'lessons' in item ? (
            <AbsenceDayCard {...dayProps} day={item} onOpen={() => selectDate(item.date)} />
          ) : (
            <ExcuseCard excuse={item} />
          )
        }
        ListHeaderComponent={
          <PupilHistoryHeader
            pupil={pupil}
            history={history}
            onSelectDate={selectDate}
            onRequestScroll={(offset) =>
              listRef.current?.scrollToOffset({ offset, animated: true })
            }
          />
        }
        ListEmptyComponent={<EmptyHistory {...history} />}
      />
      {selectedDate !== null && (
        <AbsenceDaySheet
          {...dayProps}
          date={selectedDate}
          loadedDay={history.absenceDays.find(({ date }) => date === selectedDate)}
          onClose={() => selectDate(null)}
        />
      )}
    </>
  );
}
