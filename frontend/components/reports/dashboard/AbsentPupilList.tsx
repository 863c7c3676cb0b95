import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Badge, EmptyState, ScreenList, SectionHeader } from '@/components/ui';
import type { AbsentPupil, AbsentPupilPage } from '@/services/api/generated';
import { openDialer } from '@/services/phoneApps';
import { describeContact } from '@/utils/formatting/members';
import { formatFullName } from '@/utils/formatting/names';
import { formatNumber } from '@/utils/formatting/numbers';

import { AbsentPupilCard } from './AbsentPupilCard';

export function AbsentPupilList({ page }: { page: AbsentPupilPage }): ReactElement {
  const { t } = useTranslation();
  // A recycled card would show its open sheet for another pupil, so the list holds this state.
  const [selectedPupil, setSelectedPupil] = useState<AbsentPupil>();
  const { items, date } = page;

  function callFamily(pupil: AbsentPupil): void {
    const [contact, ...otherContacts] = pupil.parent_contacts;
    if (contact && otherContacts.length === 0) void openDialer(contact.phone);
    else setSelectedPupil(pupil);
  }

  function renderHeader({ explanation }: AbsentPupil): ReactElement {
    const pupilCount = items.filter((item) => item.explanation === explanation).length;
    return (
      <SectionHeader
        title={t(`dashboard.absences.explanation.${explanation}`)}
        trailing={
          <Badge
            label={formatNumber(pupilCount)}
            tone={explanation === 'unexplained' ? 'danger' : 'muted'}
          />
        }
      />
    );
  }

  return (
    <>
      <ScreenList
        data={items}
        ListEmptyComponent={
          <EmptyState
            icon="people"
            title={t('dashboard.absences.emptyTitle')}
            message={t('dashboard.absences.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <>
            {item.explanation !== items[index - 1]?.explanation && renderHeader(item)}
            <AbsentPupilCard pupil={item} date={date} onCall={() => callFamily(item)} />
          </>
        )}
      />
      {selectedPupil && (
        <ActionSheet
          title={t('dashboard.absences.callLabel', { name: formatFullName(selectedPupil) })}
          actions={selectedPupil.parent_contacts.map((contact) => ({
            icon: 'call',
            ...describeContact(contact),
            onPress: () => openDialer(contact.phone),
          }))}
          onClose={() => setSelectedPupil(undefined)}
        />
      )}
    </>
  );
}
