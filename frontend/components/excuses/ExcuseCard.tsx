import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, ListRow, Text } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { Excuse } from '@/services/api/generated';
import { getExcuseDisplayState } from '@/utils/domain/excuses';
import { formatInstant } from '@/utils/formatting/dates';
import { formatExcuseDates } from '@/utils/formatting/excuses';
import { formatPupilName } from '@/utils/formatting/messages';
import { capitalizeText, joinDetails } from '@/utils/formatting/text';

import { ExcuseDecisionButtons } from './ExcuseDecisionButtons';
import { ExcuseNote } from './ExcuseNote';

const TONES = { pending: 'warning', accepted: 'info', declined: 'muted', undone: 'muted' } as const;

function formatExcuseScope(excuse: Excuse, today: string): string {
  const { slot_subject, slot_start } = excuse;
  const dates = capitalizeText(formatExcuseDates(excuse, today));
  return joinDetails(dates, slot_subject && `${slot_subject}, ${slot_start}`);
}

interface ExcuseCardProps {
  excuse: Excuse;
  /** Adds a row that names the pupil, for a list of several pupils. */
  onOpenPupil?: () => void;
}

/** An excuse with the staff's decision buttons, or with what its state means for a parent. */
export function ExcuseCard({ excuse, onOpenPupil }: ExcuseCardProps): ReactElement {
  const { t } = useTranslation();
  const canExcuse = usePermissions().can('excuseAbsence');
  const { timezone } = useSchool(excuse.school_id);
  const today = useSchoolToday(excuse.school_id);
  const authorName = excuse.author_name ?? t('common.formerMember');
  const pupilName = formatPupilName(excuse);
  const state = getExcuseDisplayState(excuse);
  return (
    <Card shape="row" className="gap-2.5">
      {onOpenPupil && (
        <View className="-my-3">
          <ListRow
            title={pupilName}
            subtitle={excuse.class_name}
            leading={<Avatar name={pupilName} />}
            onPress={onOpenPupil}
          />
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <Text weight="semibold" className="flex-1">
          {formatExcuseScope(excuse, today)}
        </Text>
        <Badge label={t(`excuses.state.${state}`)} tone={TONES[state]} />
      </View>
      <ExcuseNote
        caption={joinDetails(authorName, formatInstant(excuse.created_at, timezone))}
        note={excuse.note}
      />
      {canExcuse ? (
        <ExcuseDecisionButtons excuse={excuse} />
      ) : (
        <Text variant="secondary">{t(`excuses.parentStateHint.${excuse.state}`)}</Text>
      )}
    </Card>
  );
}
