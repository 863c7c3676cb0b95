import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthStepper } from '@/components/reports/MonthStepper';
import { QueryBoundary, SegmentedTabs, Sheet, SkeletonRows, Text } from '@/components/ui';
import { useClassPermissions } from '@/hooks/pupils/classes/useClassPermissions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSchool } from '@/hooks/useMembership';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { preferNewerData } from '@/services/api/combineQueries';
import {
  type ClassGroup,
  getClassRegisterOptions,
  getClassRosterOptions,
} from '@/services/api/generated';
import { buildBlankRegisterDocument } from '@/utils/documents/blankRegisterDocument';
import { buildMonthlyRegisterDocument } from '@/utils/documents/monthlyRegisterDocument';
import { getMonthStart } from '@/utils/domain/dates';
import { listEnrollmentsOn } from '@/utils/domain/groups';

import { DocumentActions } from './DocumentActions';

const REGISTER_KINDS = ['monthly', 'blank'] as const;

interface RegisterSheetProps {
  classGroup: ClassGroup;
  onClose: () => void;
}

function MonthlyRegisterActions({ classGroup, onClose }: RegisterSheetProps): ReactElement {
  const { id: classId, school_id: schoolId, name } = classGroup;
  const school = useSchool(schoolId);
  const today = useSchoolToday(schoolId);
  const [month, setMonth] = useState(getMonthStart(today));
  const query = useQuery(
    getClassRegisterOptions({
      path: { class_id: classId },
      query: { school_id: schoolId, date: month },
    }),
  );
  const data = { school, className: name, updatedAt: query.dataUpdatedAt };

  return (
    <>
      <MonthStepper
        month={month}
        hasPreviousMonth={query.data?.previous_date !== null}
        maximumDate={today}
        onChange={setMonth}
      />
      <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {(register) => (
          <DocumentActions
            buildDocument={() => buildMonthlyRegisterDocument({ ...data, register })}
            exportScope={{ schoolId, classId, name, period: 'month', dates: register }}
            onClose={onClose}
          />
        )}
      </QueryBoundary>
    </>
  );
}

function BlankRegisterActions({ classGroup, onClose }: RegisterSheetProps): ReactElement {
  const { t } = useTranslation();
  const school = useSchool(classGroup.school_id);
  const today = useSchoolToday(school.id);
  const query = preferNewerData(
    useQuery(getClassRosterOptions({ path: { class_id: classGroup.id } })),
    useOfflineStore(({ rosters }) => rosters[classGroup.id]),
  );
  const data = { school, className: classGroup.name, updatedAt: query.dataUpdatedAt };

  return (
    <>
      <Text variant="secondary" className="text-center">
        {t('printing.registers.blankHint')}
      </Text>
      <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(roster) => (
          <DocumentActions
            buildDocument={() =>
              buildBlankRegisterDocument({ ...data, pupils: listEnrollmentsOn(roster, today) })
            }
            onClose={onClose}
          />
        )}
      </QueryBoundary>
    </>
  );
}

export function RegisterSheet(props: RegisterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { canTakeRoll } = useClassPermissions(props.classGroup);
  const isOnline = useIsOnline();
  const [kind, setKind] = useState<(typeof REGISTER_KINDS)[number]>(
    canTakeRoll && !isOnline ? 'blank' : 'monthly',
  );

  return (
    <Sheet
      title={t('printing.registers.title')}
      subtitle={props.classGroup.name}
      onClose={props.onClose}
    >
      {canTakeRoll && (
        <SegmentedTabs
          options={REGISTER_KINDS.map((value) => ({
            value,
            label: t(`printing.registers.${value}Tab`),
          }))}
          value={kind}
          onChange={setKind}
        />
      )}
      {kind === 'monthly' ? (
        <MonthlyRegisterActions {...props} />
      ) : (
        <BlankRegisterActions {...props} />
      )}
    </Sheet>
  );
}
