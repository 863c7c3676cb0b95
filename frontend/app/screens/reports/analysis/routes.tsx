import { Stack } from '@/app/navigation/stack';
import type { PeriodSelection } from '@/utils/domain/reports';

import { ClassAbsencesScreen } from './ClassAbsencesScreen';
import { DayAttendanceScreen } from './DayAttendanceScreen';
import { SchoolAnalysisScreen } from './SchoolAnalysisScreen';
import { SchoolOverviewScreen } from './SchoolOverviewScreen';

export type AnalysisParamList = {
  SchoolOverview: { schoolId: string; selection?: PeriodSelection };
  SchoolAnalysis: { schoolId: string; selection: PeriodSelection };
  DayAttendance: { schoolId: string; date?: string };
  ClassAbsences: { classId: string; date?: string };
};

export const analysisScreens = (
  <>
    <Stack.Screen name="SchoolOverview" component={SchoolOverviewScreen} />
    <Stack.Screen name="SchoolAnalysis" component={SchoolAnalysisScreen} />
    <Stack.Screen name="DayAttendance" component={DayAttendanceScreen} />
    <Stack.Screen name="ClassAbsences" component={ClassAbsencesScreen} />
  </>
);
