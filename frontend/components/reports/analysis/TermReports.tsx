import type { ReactElement } from 'react';

import { QueryBoundary, SkeletonBlock } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  type GenderTotals,
  getAttendanceTrendOptions,
  getGenderOutcomesOptions,
  type School,
} from '@/services/api/generated';

import { CaseOutcomesCard, CausesCard, OutcomesCard } from './OutcomeCards';
import { TrendCharts } from './TrendCharts';

const SKELETON = <SkeletonBlock className="h-72 rounded-card" />;

interface TermReportsProps {
  school: School;
  date: string;
  pupilCounts: GenderTotals;
}

/** The trend and the outcomes of the term that holds date. */
export function TermReports({ school, date, pupilCounts }: TermReportsProps): ReactElement {
  // Every period of the current term shares one cache entry.
  const query = { school_id: school.id, date: date < school.term_start ? date : undefined };
  const trendQuery = useScreenQuery(getAttendanceTrendOptions({ query }));
  const outcomesQuery = useScreenQuery(getGenderOutcomesOptions({ query }));

  // Nested, so that a failure of both queries shows one message.
  return (
    <QueryBoundary isInline query={outcomesQuery} skeleton={SKELETON}>
      {(outcomes) => (
        <>
          <QueryBoundary isInline query={trendQuery} skeleton={SKELETON}>
            {(trend) => <TrendCharts trend={trend} pupilCounts={pupilCounts} />}
          </QueryBoundary>
          <OutcomesCard schoolId={school.id} outcomes={outcomes} />
          <CaseOutcomesCard outcomes={outcomes} />
          <CausesCard causes={outcomes.causes} />
        </>
      )}
    </QueryBoundary>
  );
}
