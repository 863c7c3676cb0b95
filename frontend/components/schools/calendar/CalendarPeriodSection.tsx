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
import type { Closure } from '@/services/api/generated';
import { formatCalendarPeriod } from '@/utils/domain/calendar';
import { joinDetails } from '@/utils/formatting/text';

const ICONS_BY_KIND = {
  terms: { name: 'school', tone: 'accent' },
  closures: { name: 'sunny', tone: 'info' },
} as const;

interface CalendarPeriodSectionProps {
  kind: CalendarPeriodKind;
  periods: Closure[];
  today: string;
  /** Opens the form for periodId, or for a new period. Without it, the section is read-only. */
  onOpenForm?: (periodId?: string) => void;
}

export function CalendarPeriodSection({
  kind,
  periods,
  today,
  onOpenForm,
}: CalendarPeriodSectionProps): ReactElement {
  const { t } = useTranslation();
  const [showsPastPeriods, setShowsPastPeriods] = useState(false);
  const visiblePeriods = periods.filter(({ end_date }) => showsPastPeriods || end_date >= today);
  const hiddenCount = periods.length - visiblePeriods.length;
  const icon = ICONS_BY_KIND[kind];

  return (
    <>
      <SectionHeader
        title={t(`calendar.${kind}.title`)}
        trailing={
          onOpenForm && (
            <IconButton icon="add" label={t(`calendar.${kind}.add`)} onPress={onOpenForm} />
          )
        }
      />
      {visiblePeriods.length === 0 && (
        <Notice
          icon={icon.name}
          tone="muted"
          message={onOpenForm ? t(`calendar.${kind}.empty`) : t('calendar.nonePlanned')}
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
              formatCalendarPeriod(period),
              period.class_ids && t('calendar.classCount', { count: period.class_ids.length }),
            )}
            leading={<IconCircle name={icon.name} tone={isPast ? 'muted' : icon.tone} />}
            trailing={
              isCurrent ? <Badge tone="success" label={t('calendar.current')} /> : undefined
            }
            onPress={onOpenForm && (() => onOpenForm(period.id))}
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
