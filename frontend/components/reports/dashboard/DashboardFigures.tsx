import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  IconCircle,
  type IconName,
  SkeletonBlock,
  SkeletonRows,
  Text,
  type Tone,
  Touchable,
} from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Dashboard, School } from '@/services/api/generated';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';
import { formatGap, formatNumber } from '@/utils/formatting/numbers';

import { AttendanceCard } from './AttendanceCard';

interface FigureCardProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  onPress: () => void;
}

function FigureCard({ icon, tone, value, label, onPress }: FigureCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      className={clsx(
        'flex-1 rounded-row border border-outline bg-card py-3',
        isNarrow ? 'px-2' : 'px-3',
      )}
      onPress={onPress}
    >
      <IconCircle name={icon} tone={tone} size={32} />
      <Text variant="metric" numberOfLines={1} adjustsFontSizeToFit className="mt-1.5">
        {value}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

interface DashboardFiguresProps {
  school: School;
  dashboard: Dashboard;
}

export function DashboardFigures({ school, dashboard }: DashboardFiguresProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const schoolId = school.id;

  return (
    <>
      <AttendanceCard school={school} dashboard={dashboard} />
      <View className="flex-row gap-2.5">
        <FigureCard
          icon="notifications"
          tone="danger"
          value={formatNumber(dashboard.open_alert_count)}
          label={t('dashboard.openAlerts')}
          onPress={() => navigation.navigate('SchoolAlerts', { schoolId })}
        />
        <FigureCard
          icon="warning"
          tone="warning"
          value={formatNumber(dashboard.at_risk_count)}
          label={t('dashboard.pupilsAtRisk')}
          onPress={() => navigation.navigate('PupilSearch', { schoolId, filter: 'at_risk' })}
        />
        <FigureCard
          icon={dashboard.is_gap_flagged ? 'flag' : 'male-female'}
          tone={dashboard.is_gap_flagged ? 'danger' : 'accent'}
          value={formatGap(dashboard.gender_gap)}
          label={t('dashboard.genderGap')}
          onPress={() =>
            navigation.navigate('SchoolAnalysis', { schoolId, selection: { period: 'term' } })
          }
        />
      </View>
    </>
  );
}

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock className="h-60 rounded-card" />
      <View className="flex-row gap-2.5">
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} className="h-28 flex-1 rounded-row" />
        ))}
      </View>
      <SkeletonRows isOutlined rowCount={3} />
    </>
  );
}
