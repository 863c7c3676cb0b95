import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Chip,
  ChipRow,
  NoSearchResults,
  Notice,
  ScreenFooter,
  ScreenList,
  SearchField,
  Text,
} from '@/components/ui';
import { useQueueRolls } from '@/hooks/rolls/useQueueRolls';
import { useSchoolNow } from '@/hooks/useSchoolClock';
import { offlineStore } from '@/services/offline/offlineStore';
import { selectDraftStatuses } from '@/services/offline/selectors';
import { listDefaultSlotIds, listSheetRolls, listSheetRows } from '@/utils/domain/daySheet';
import type { RollSources } from '@/utils/domain/editableRoll';
import { setIncluded } from '@/utils/domain/lists';
import { applyDraft } from '@/utils/domain/rollPupils';
import type { Lesson } from '@/utils/domain/rolls';
import { formatFullName, matchesSearch } from '@/utils/formatting/names';
import { formatSubject } from '@/utils/formatting/rolls';
import { joinDetails } from '@/utils/formatting/text';

import { DaySheetRow } from './DaySheetRow';

interface DaySheetEditorProps {
  sources: RollSources;
  lessons: Lesson[];
}

export function DaySheetEditor({ sources, lessons }: DaySheetEditorProps): ReactElement {
  const { t } = useTranslation();
  const now = useSchoolNow();
  const [search, setSearch] = useState('');
  const rolls = useMemo(() => listSheetRolls(sources, lessons), [sources, lessons]);
  const [slotIds, setSlotIds] = useState(() => listDefaultSlotIds(rolls, now));
  const selectedRolls = rolls.filter(({ lesson }) => slotIds.includes(lesson.slot.id));
  const rows = listSheetRows(sources.roster, selectedRolls);
  const { isSubmitting, queueRolls } = useQueueRolls();
  const omittedCount = lessons.length - rolls.length;

  function submitRolls(): void {
    const reports = selectedRolls.map(({ lesson, roll: { pupils, baseRevision } }) => {
      const statuses = applyDraft(pupils, selectDraftStatuses(offlineStore.getState(), lesson));
      return { ...lesson, statuses, baseRevision };
    });
    const key = onlineManager.isOnline() ? 'submitted' : 'submittedOffline';
    void queueRolls(reports, t(`daySheet.${key}`, { count: reports.length }));
  }

  return (
    <>
      <View className="gap-1 px-5 pb-3">
        <ChipRow>
          {rolls.map(({ lesson: { slot }, roll }) => (
            <Chip
              key={slot.id}
              label={joinDetails(
                slot.start,
                formatSubject(slot),
                roll.isTaken && t('rolls.home.done'),
              )}
              isSelected={slotIds.includes(slot.id)}
              onPress={() => setSlotIds(setIncluded(slotIds, slot.id, !slotIds.includes(slot.id)))}
            />
          ))}
        </ChipRow>
        <SearchField label={t('pupils.find')} value={search} onChange={setSearch} />
      </View>
      <View className="flex-1 overflow-hidden">
        <ScreenList
          data={rows.filter(({ pupil }) => matchesSearch(formatFullName(pupil), search))}
          keyExtractor={({ pupil }) => pupil.pupil_id}
          renderItem={({ item }) => <DaySheetRow {...item} />}
          ListHeaderComponent={
            <View className="gap-3 pb-3">
              {omittedCount > 0 && (
                <Notice
                  icon="warning"
                  tone="warning"
                  message={t('daySheet.omitted', { count: omittedCount })}
                />
              )}
              <Text variant="secondary">
                {t(rows.length > 0 ? 'daySheet.hint' : 'daySheet.noSelection')}
              </Text>
            </View>
          }
          ListEmptyComponent={rows.length > 0 ? NoSearchResults : null}
        />
      </View>
      <ScreenFooter>
        <Button
          label={t('daySheet.submit', { count: selectedRolls.length })}
          isBusy={isSubmitting}
          isDisabled={selectedRolls.length === 0}
          onPress={submitRolls}
        />
      </ScreenFooter>
    </>
  );
}
