import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ParentContactButtons } from '@/components/alerts/ParentContactButtons';
import { PupilAlertHistory } from '@/components/alerts/PupilAlertHistory';
import { PupilParentsSection } from '@/components/members/PupilParentsSection';
import { Notice, SectionHeader, SegmentedTabs } from '@/components/ui';
import type { PupilHistory } from '@/hooks/history/usePupilHistory';
import type { Pupil } from '@/services/api/generated';
import { formatDate } from '@/utils/formatDates';

import { PupilCalendarCard } from './PupilCalendarCard';
import { PupilOverview } from './PupilOverview';
import { PupilQuickActions } from './PupilQuickActions';

function WithdrawalNotice({ pupil }: { pupil: Pupil }): ReactElement | null {
  const { t } = useTranslation();
  if (!pupil.withdrawal_date || !pupil.withdrawal_reason) return null;
  const reason = t(`pupils.exitReasons.${pupil.withdrawal_reason}`).toLowerCase();
  return (
    <Notice
      icon="exit-outline"
      tone="warning"
      title={t('history.withdrawn', { date: formatDate(pupil.withdrawal_date, 'full') })}
      message={t('history.withdrawalReason', { reason })}
    />
  );
}

interface PupilHistoryHeaderProps {
  pupil: Pupil;
  history: PupilHistory;
  onSelectDate: (date: string) => void;
}

/** Everything above the selected tab's list. */
export function PupilHistoryHeader({
  pupil,
  history,
  onSelectDate,
}: PupilHistoryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { summary, authorRole, tabs, tab, selectTab } = history;
  const contacts = summary?.parent_contacts ?? [];
  return (
    <View className="gap-3 pb-3">
      <WithdrawalNotice pupil={pupil} />
      <PupilOverview pupil={pupil} summary={summary} />
      {authorRole === 'admin' && contacts.length > 0 && (
        <ParentContactButtons
          schoolId={pupil.school_id}
          pupilFirstName={pupil.first_name}
          contacts={contacts}
        />
      )}
      <PupilCalendarCard pupil={pupil} onSelectDate={onSelectDate} />
      {authorRole && <PupilQuickActions pupil={pupil} authorRole={authorRole} />}
      <SegmentedTabs
        options={tabs.map((value) => ({ value, label: t(`history.tabs.${value}`) }))}
        value={tab}
        onChange={selectTab}
      />
      {tab === 'alerts' && <PupilAlertHistory pupil={pupil} />}
      {tab === 'family' && (
        <>
          <PupilParentsSection pupil={pupil} />
          <SectionHeader title={t('excuses.sectionTitle')} />
        </>
      )}
    </View>
  );
}
