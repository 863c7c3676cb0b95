import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AnnouncementValues } from '@/hooks/messages/announcements/useAnnouncementForm';
import type { CalendarPeriodKind } from '@/hooks/schools/calendar/useCalendar';
import type { FollowUpGroup } from '@/services/api/generated';
import type { AddressKind, CodeRequest } from '@/utils/domain/addresses';
import type { Parties } from '@/utils/domain/messages';
import type { PeriodSelection } from '@/utils/domain/reports';
import type { GridCell } from '@/utils/domain/timetableGrid';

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
  JoinSchool: { code?: string; needsName?: boolean } | undefined;
  CreateSchool: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SchoolDetails: undefined;
  RequestDeletion: undefined;
  ChangeAddress: { kind: AddressKind };
  VerifyAddress: CodeRequest;

  AlertDetail: { alertId: string };
  SchoolAlerts: { schoolId: string };
  AlertThresholds: undefined;

  FollowUpPriority: { schoolId: string; assigneeId?: string; group?: FollowUpGroup };
  PupilTimeline: { pupilId: string };

  ExcuseForm: { pupilId: string; date?: string; slotId?: string };
  ExcuseReview: undefined;

  /** Without classId, the file names the classes. */
  ImportPupils: { classId?: string };
  ImportStaff: undefined;
  ImportTimetable: undefined;

  Members: { tab?: 'staff' | 'parents' | 'invites' } | undefined;
  InviteEveryone: { isForParents?: boolean } | undefined;
  MemberDetail: { memberId: string };
  UnreachableFamilies: { classId?: string } | undefined;
  DeletionRequests: undefined;

  SchoolMessages: undefined;
  /** With summary, a conversation that was never loaded still takes messages offline. */
  Conversation: { conversationId: string; summary?: Parties };
  NewMessage: { pupilId: string };
  Announcement: { announcementId: string };
  AnnouncementForm: Partial<AnnouncementValues> | undefined;

  PupilForm: { classId: string; pupilId?: string };
  PupilSearch: { schoolId: string; filter?: 'at_risk' | 'chronically_absent' | 'dropouts' };
  ClassForm: { classId?: string } | undefined;
  ClassDetail: { classId: string };
  ClassRolls: { classId: string; date: string };
  NewYear: { classId: string };

  SchoolOverview: { schoolId: string; selection?: PeriodSelection };
  SchoolAnalysis: { schoolId: string; selection: PeriodSelection };
  DayAttendance: { schoolId: string; date?: string };
  AbsentPupils: { schoolId: string };
  ClassAbsences: { classId: string; selection?: PeriodSelection };
  PupilDetail: { pupilId: string };

  TakeRoll: { slotId: string; date?: string };
  DaySheet: { classId: string; date: string };
  SyncQueue: undefined;
  MissingRolls: { schoolId: string };
  RollApprovals: undefined;
  RollHistory: { slotId: string; date: string };

  Calendar: undefined;
  CalendarPeriodForm: { kind: CalendarPeriodKind; periodId?: string; date?: string };

  ClassTimetable: { classId: string };
  SlotForm: { classId: string; slotId?: string; cell?: GridCell };
  PupilGroups: { classId: string };
  GroupForm: { classId: string; groupId?: string };
  /** During set-up, the form asks for no start date. */
  RollMode: { isSetup: boolean } | undefined;
  RegisterSupervisors: undefined;
};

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
