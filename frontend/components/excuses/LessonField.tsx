import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CheckRow,
  FieldFrame,
  Notice,
  QueryBoundary,
  RowGroup,
  SkeletonRows,
} from '@/components/ui';
import { useLessonOptions } from '@/hooks/excuses/useLessonOptions';
import type { FieldBinding } from '@/hooks/useForm';
import type { Pupil } from '@/services/api/generated';
import { formatTimeRange } from '@/utils/formatting/dates';
import { joinDetails } from '@/utils/formatting/text';

interface LessonFieldProps extends FieldBinding<string> {
  pupil: Pupil;
  date: string;
}

export function LessonField({
  pupil,
  date,
  value,
  onChange,
  error,
}: LessonFieldProps): ReactElement {
  const { t } = useTranslation();
  const { query, lessons } = useLessonOptions(pupil, date);
  const label = t('excuses.form.lesson');
  return (
    <FieldFrame label={label} error={error}>
      <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {() =>
          lessons.length === 0 ? (
            <Notice icon="calendar-outline" tone="muted" message={t('excuses.form.noLessons')} />
          ) : (
            <View role="radiogroup" aria-label={label}>
              <RowGroup>
                {lessons.map(({ id, subject, status, ...times }) => (
                  <CheckRow
                    key={id}
                    role="radio"
                    title={subject}
                    subtitle={joinDetails(
                      formatTimeRange(times),
                      status && t(`history.dayStatus.${status}`),
                    )}
                    value={id === value}
                    onChange={() => onChange(id)}
                  />
                ))}
              </RowGroup>
            </View>
          )
        }
      </QueryBoundary>
    </FieldFrame>
  );
}
