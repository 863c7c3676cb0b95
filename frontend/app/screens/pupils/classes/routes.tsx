import { Stack } from '@/app/navigation/stack';

import { ClassDetailScreen } from './ClassDetailScreen';
import { ClassFormScreen } from './ClassFormScreen';
import { ClassRollsScreen } from './ClassRollsScreen';
import { NewYearScreen } from './NewYearScreen';

export type ClassesParamList = {
  ClassForm: { classId?: string } | undefined;
  ClassDetail: { classId: string };
  ClassRolls: { classId: string; date: string };
  NewYear: { classId: string };
};

export const classesScreens = (
  <>
    <Stack.Screen name="ClassForm" component={ClassFormScreen} />
    <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
    <Stack.Screen name="ClassRolls" component={ClassRollsScreen} />
    <Stack.Screen name="NewYear" component={NewYearScreen} />
  </>
);
