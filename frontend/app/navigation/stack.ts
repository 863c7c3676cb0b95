import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AlertsParamList } from '@/app/screens/alerts/routes';
import type { AnalysisParamList } from '@/app/screens/analysis/routes';
import type { ApprovalsParamList } from '@/app/screens/approvals/routes';
import type { CalendarParamList } from '@/app/screens/calendar/routes';
import type { ClassesParamList } from '@/app/screens/classes/routes';
import type { ExcusesParamList } from '@/app/screens/excuses/routes';
import type { HistoryParamList } from '@/app/screens/history/routes';
import type { MembersParamList } from '@/app/screens/members/routes';
import type { PupilsParamList } from '@/app/screens/pupils/routes';
import type { RollsParamList } from '@/app/screens/rolls/routes';
import type { SettingsParamList } from '@/app/screens/settings/routes';
import type { TimetableParamList } from '@/app/screens/timetable/routes';

export type TabParamList = {
  Home: undefined;
  Classes: undefined;
  Timetable: undefined;
  Alerts: undefined;
  Analysis: undefined;
  Schools: undefined;
  Settings: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  JoinSchool: { code?: string } | undefined;
  CreateSchool: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AlertsParamList &
  AnalysisParamList &
  ApprovalsParamList &
  CalendarParamList &
  ClassesParamList &
  ExcusesParamList &
  HistoryParamList &
  MembersParamList &
  PupilsParamList &
  RollsParamList &
  SettingsParamList &
  TimetableParamList;

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

export const Stack = createNativeStackNavigator<StackParamList>();
export const navigationRef = createNavigationContainerRef<StackParamList>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
