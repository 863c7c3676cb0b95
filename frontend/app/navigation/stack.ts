import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { SettingsParamList } from '@/app/screens/accounts/settings/routes';
import type { AlertsParamList } from '@/app/screens/alerts/routes';
import type { CasesParamList } from '@/app/screens/cases/routes';
import type { ExcusesParamList } from '@/app/screens/excuses/routes';
import type { ImportsParamList } from '@/app/screens/imports/routes';
import type { MembersParamList } from '@/app/screens/members/routes';
import type { MessagesParamList } from '@/app/screens/messages/routes';
import type { ClassesParamList } from '@/app/screens/pupils/classes/routes';
import type { PupilsParamList } from '@/app/screens/pupils/routes';
import type { AnalysisParamList } from '@/app/screens/reports/analysis/routes';
import type { HistoryParamList } from '@/app/screens/reports/history/routes';
import type { ApprovalsParamList } from '@/app/screens/rolls/approvals/routes';
import type { RollsParamList } from '@/app/screens/rolls/routes';
import type { CalendarParamList } from '@/app/screens/schools/calendar/routes';
import type { TimetableParamList } from '@/app/screens/timetable/routes';
import type { CodeRequest } from '@/utils/domain/addresses';

export type TabParamList = {
  Home: undefined;
  Classes: undefined;
  Timetable: undefined;
  Alerts: undefined;
  Analysis: undefined;
  Schools: undefined;
  Messages: undefined;
  Settings: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  ServerAddress: undefined;
  SignInAddress: undefined;
  SignInCode: CodeRequest;
  JoinSchool: { code?: string } | undefined;
  CreateSchool: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AlertsParamList &
  AnalysisParamList &
  ApprovalsParamList &
  CalendarParamList &
  CasesParamList &
  ClassesParamList &
  ExcusesParamList &
  HistoryParamList &
  ImportsParamList &
  MembersParamList &
  MessagesParamList &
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
