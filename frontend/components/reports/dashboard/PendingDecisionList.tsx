import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import type { PendingDecisions } from '@/services/api/generated';

const DECISION_KINDS = [
  { name: 'rolls', field: 'roll_count', icon: 'checkmark-done', route: 'RollApprovals' },
  { name: 'excuses', field: 'excuse_count', icon: 'mail-unread', route: 'ExcuseReview' },
  { name: 'deletions', field: 'deletion_request_count', icon: 'trash', route: 'DeletionRequests' },
] as const;

interface PendingDecisionListProps {
  schoolId: string;
  counts: PendingDecisions;
  /** For a Home without the attendance card, which otherwise opens the missing rolls. */
  missingRollCount?: number;
}

export function PendingDecisionList({
  schoolId,
  counts,
  missingRollCount = 0,
}: PendingDecisionListProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingKinds = DECISION_KINDS.filter(({ field }) => counts[field] > 0);
  if (pendingKinds.length === 0 && missingRollCount === 0) return null;

  return (
    <View className="gap-1">
      <SectionHeader title={t('dashboard.decisions.title')} />
      <RowGroup>
        {pendingKinds.map(({ name, field, icon, route }) => (
          <ListRow
            key={name}
            title={t(`dashboard.decisions.${name}`, { count: counts[field] })}
            leading={<Icon name={icon} color="accent" />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        {missingRollCount > 0 && (
          <ListRow
            title={t('dashboard.decisions.missingRolls', { count: missingRollCount })}
            leading={<Icon name="alert-circle" color="warning" />}
            onPress={() => navigation.navigate('MissingRolls', { schoolId })}
          />
        )}
      </RowGroup>
    </View>
  );
}
