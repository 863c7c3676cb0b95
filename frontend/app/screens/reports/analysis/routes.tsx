import { Stack } from '@/app/navigation/stack';
import type { PeriodSelection } from '@/utils/domain/reports';

import { AbsentPupilsScreen } from './AbsentPupilsScreen';
import { ClassAbsencesScreen } from './ClassAbsencesScreen';
import { DayAttendanceScreen } from './DayAttendanceScreen';
import { SchoolAnalysisScreen } from './SchoolAnalysisScreen';
import { SchoolOverviewScreen } from './SchoolOverviewScreen';

export type AnalysisParamList = {
  SchoolOverview: { schoolId: string; selection?: PeriodSelection };
  SchoolAnalysis: { schoolId: string; selection: PeriodSelection };
  DayAttendance: { schoolId: string; date?: string };
  AbsentPupils: { schoolId: string };
  ClassAbsences: { classId: string; selection?: PeriodSelection };
};

export const analysisScreens = (
  <>
    <Stack.Screen name="SchoolOverview" component={SchoolOverviewScreen} />
    <Stack.Screen name="SchoolAnalysis" component={SchoolAnalysisScreen} />
    <Stack.Screen name="DayAttendance" component={DayAttendanceScreen} />
    <Stack.Screen name="AbsentPupils" component={AbsentPupilsScreen} />
    <Stack.Screen name="ClassAbsences" component={ClassAbsencesScreen} />
  </>
);
