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
import { useDaySheetSubmission } from '@/hooks/rolls/daySheet/useDaySheetSubmission';
import { useSchoolNow } from '@/hooks/useSchoolClock';
import { listDefaultSlotIds, listSheetRolls, listSheetRows } from '@/utils/domain/daySheet';
import type { RollSources } from '@/utils/domain/editableRoll';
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
  const { isSubmitting, submitRolls } = useDaySheetSubmission(selectedRolls);
  const omittedCount = lessons.length - rolls.length;

  function toggleSlot(slotId: string): void {
    setSlotIds(
      slotIds.includes(slotId) ? slotIds.filter((id) => id !== slotId) : [...slotIds, slotId],
    );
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
              onPress={() => toggleSlot(slot.id)}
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
