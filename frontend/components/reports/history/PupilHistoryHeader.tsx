import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ParentContactButtons } from '@/components/alerts/ParentContactButtons';
import { PupilAlertHistory } from '@/components/alerts/PupilAlertHistory';
import { PupilFollowUpSection } from '@/components/cases/PupilFollowUpSection';
import { PupilParentsSection } from '@/components/members/PupilParentsSection';
import { WriteMessageRow } from '@/components/messages/WriteMessageRow';
import { Notice, SectionHeader, SegmentedTabs, Text } from '@/components/ui';
import type { PupilHistory } from '@/hooks/reports/history/usePupilHistory';
import { usePermissions } from '@/hooks/usePermissions';
import type { Pupil } from '@/services/api/generated';
import { formatDate } from '@/utils/formatting/dates';
import { formatLeave } from '@/utils/formatting/leave';
import { formatFullName } from '@/utils/formatting/names';

import { PupilCalendarCard } from './PupilCalendarCard';
import { PupilOverview } from './PupilOverview';
import { PupilQuickActions } from './PupilQuickActions';

/** The screen's title may truncate a longer name. */
const MAX_TITLE_LENGTH = 36;

function WithdrawalNotice({ pupil }: { pupil: Pupil }): ReactElement | null {
  const { t } = useTranslation();
  if (!pupil.withdrawal_date || !pupil.withdrawal_reason) return null;
  if (pupil.expected_return_date) {
    return <Notice icon="pause" tone="warning" message={formatLeave(pupil.expected_return_date)} />;
  }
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
  /** On a small phone, a newly selected tab's content is below the viewport. */
  onRequestScroll: (offset: number) => void;
}

/** Everything above the selected tab's list. */
export function PupilHistoryHeader({
  pupil,
  history,
  onSelectDate,
  onRequestScroll,
}: PupilHistoryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { summary, canExcuse, canExplain, tabs, tab, selectTab } = history;
  const { can } = usePermissions(pupil.school_id);
  const tabsOffset = useRef(0);
  const name = formatFullName(pupil);
  const contacts = summary?.parent_contacts ?? [];
  return (
    <View className="gap-3 pb-3">
      {name.length > MAX_TITLE_LENGTH && (
        <Text variant="secondary" className="text-center">
          {name}
        </Text>
      )}
      <WithdrawalNotice pupil={pupil} />
      <PupilOverview pupil={pupil} summary={summary} />
      {canExcuse && contacts.length > 0 ? (
        <ParentContactButtons schoolId={pupil.school_id} pupil={pupil} contacts={contacts} />
      ) : (
        can('exchangeMessages') && <WriteMessageRow pupilId={pupil.id} />
      )}
      <PupilFollowUpSection pupil={pupil} />
      <PupilCalendarCard pupil={pupil} onSelectDate={onSelectDate} />
      {(canExcuse || canExplain) && <PupilQuickActions pupil={pupil} canExcuse={canExcuse} />}
      <View
        onLayout={({ nativeEvent }) => {
          tabsOffset.current = nativeEvent.layout.y;
        }}
      >
        <SegmentedTabs
          options={tabs.map((value) => ({ value, label: t(`history.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => {
            selectTab(value);
            onRequestScroll(tabsOffset.current);
          }}
        />
      </View>
      {tab === 'alerts' && <PupilAlertHistory pupil={pupil} />}
      {tab === 'family' && (
        <>
          {can('manageMembers') && <PupilParentsSection pupil={pupil} />}
          <SectionHeader title={t('excuses.sectionTitle')} />
        </>
      )}
    </View>
  );
}
