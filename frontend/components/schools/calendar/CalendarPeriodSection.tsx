import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  IconButton,
  IconCircle,
  ListRow,
  Notice,
  SectionHeader,
  TextLink,
} from '@/components/ui';
import type { CalendarPeriodKind } from '@/hooks/schools/calendar/useCalendar';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { Closure } from '@/services/api/generated';
import { formatPeriod } from '@/utils/formatting/reports';
import { capitalizeText, joinDetails } from '@/utils/formatting/text';

const ICONS_BY_KIND = {
  terms: { name: 'school', tone: 'accent' },
  closures: { name: 'sunny', tone: 'info' },
} as const;

interface CalendarPeriodSectionProps {
  kind: CalendarPeriodKind;
  periods: Closure[];
}

export function CalendarPeriodSection({ kind, periods }: CalendarPeriodSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSchoolToday();
  const canEdit = usePermissions().can('manageCalendar');
  const [showsPastPeriods, setShowsPastPeriods] = useState(false);
  const visiblePeriods = periods.filter(({ end_date }) => showsPastPeriods || end_date >= today);
  const hiddenCount = periods.length - visiblePeriods.length;
  const icon = ICONS_BY_KIND[kind];
  const openForm = (periodId?: string): void =>
    navigation.navigate('CalendarPeriodForm', { kind, periodId });

  return (
    <>
      <SectionHeader
        title={t(`calendar.${kind}.title`)}
        trailing={
          canEdit && <IconButton icon="add" label={t(`calendar.${kind}.add`)} onPress={openForm} />
        }
      />
      {visiblePeriods.length === 0 && (
        <Notice
          icon={icon.name}
          tone="muted"
          message={canEdit ? t(`calendar.${kind}.empty`) : t('calendar.nonePlanned')}
        />
      )}
      {visiblePeriods.map((period) => {
        const isPast = period.end_date < today;
        const isCurrent = !isPast && period.start_date <= today;
        return (
          <ListRow
            key={period.id}
            isOutlined
            title={period.name}
            subtitle={joinDetails(
              capitalizeText(formatPeriod('term', period)),
              period.class_ids && t('calendar.classCount', { count: period.class_ids.length }),
            )}
            leading={<IconCircle name={icon.name} tone={isPast ? 'muted' : icon.tone} />}
            badge={isCurrent && <Badge tone="success" label={t('calendar.current')} />}
            onPress={canEdit ? () => openForm(period.id) : undefined}
          />
        );
      })}
      {hiddenCount > 0 && (
        <TextLink
          label={t('calendar.showEarlier', { periodCount: hiddenCount })}
          onPress={() => setShowsPastPeriods(true)}
        />
      )}
    </>
  );
}
