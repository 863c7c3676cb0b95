import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, ListRow, RiskBadge, Text } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useSchool } from '@/hooks/useMembership';
import { i18n } from '@/i18n';
import type { Pupil } from '@/services/api/generated';
import { formatDate } from '@/utils/formatting/dates';
import { formatLeave } from '@/utils/formatting/leave';
import { formatRegisterName } from '@/utils/formatting/names';
import { formatRate } from '@/utils/formatting/numbers';
import { joinDetails } from '@/utils/formatting/text';

function formatPupilDetails(pupil: Pupil, termStart: string, showsClass: boolean): string {
  const { gender, age, withdrawal_date, expected_return_date } = pupil;
  const className = showsClass && pupil.class_name;
  if (expected_return_date) return joinDetails(className, formatLeave(expected_return_date));
  if (withdrawal_date) {
    const date = formatDate(withdrawal_date, 'full');
    return joinDetails(className, i18n.t(`pupils.leftOn.${gender}`, { date }));
  }
  const isNew = pupil.attendance_rate === null && (pupil.enrollment_start_date ?? '') >= termStart;
  return joinDetails(
    className,
    i18n.t(`common.gender.${gender}`),
    age !== null && i18n.t('pupils.age', { age }),
    isNew && i18n.t(`pupils.newPupil.${gender}`),
  );
}

interface PupilRowProps {
  pupil: Pupil;
  showsClass?: boolean;
}

export function PupilRow({ pupil, showsClass = false }: PupilRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const navigation = useNavigation();
  const school = useSchool(pupil.school_id);
  const name = formatRegisterName(pupil);
  const riskBadge = <RiskBadge risk={pupil.risk} />;
  return (
    <ListRow
      title={name}
      subtitle={formatPupilDetails(pupil, school.term_start, showsClass)}
      leading={<Avatar name={name} />}
      badge={
        pupil.withdrawal_reason ? (
          <Badge label={t(`pupils.exitReasons.${pupil.withdrawal_reason}`)} />
        ) : (
          isNarrow && riskBadge
        )
      }
      trailing={
        !pupil.withdrawal_reason && (
          <View className="items-end gap-0.5">
            <Text weight="semibold">{formatRate(pupil.attendance_rate)}</Text>
            {!isNarrow && riskBadge}
          </View>
        )
      }
      onPress={() => navigation.navigate('PupilDetail', { pupilId: pupil.id })}
    />
  );
}
