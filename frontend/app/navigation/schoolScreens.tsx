import { ChangeAddressScreen } from '@/app/screens/accounts/settings/ChangeAddressScreen';
import { RequestDeletionScreen } from '@/app/screens/accounts/settings/RequestDeletionScreen';
import { SchoolDetailsScreen } from '@/app/screens/accounts/settings/SchoolDetailsScreen';
import { VerifyAddressScreen } from '@/app/screens/accounts/settings/VerifyAddressScreen';
import { AlertDetailScreen } from '@/app/screens/alerts/AlertDetailScreen';
import { AlertThresholdsScreen } from '@/app/screens/alerts/AlertThresholdsScreen';
import { SchoolAlertsScreen } from '@/app/screens/alerts/SchoolAlertsScreen';
import { FollowUpPriorityScreen } from '@/app/screens/cases/FollowUpPriorityScreen';
import { PupilTimelineScreen } from '@/app/screens/cases/PupilTimelineScreen';
import { ExcuseFormScreen } from '@/app/screens/excuses/ExcuseFormScreen';
import { ExcuseReviewScreen } from '@/app/screens/excuses/ExcuseReviewScreen';
import { ImportPupilsScreen } from '@/app/screens/imports/ImportPupilsScreen';
import { ImportStaffScreen } from '@/app/screens/imports/ImportStaffScreen';
import { ImportTimetableScreen } from '@/app/screens/imports/ImportTimetableScreen';
import { DeletionRequestsScreen } from '@/app/screens/members/DeletionRequestsScreen';
import { InviteEveryoneScreen } from '@/app/screens/members/InviteEveryoneScreen';
import { MemberDetailScreen } from '@/app/screens/members/MemberDetailScreen';
import { MembersScreen } from '@/app/screens/members/MembersScreen';
import { UnreachableFamiliesScreen } from '@/app/screens/members/UnreachableFamiliesScreen';
import { AnnouncementFormScreen } from '@/app/screens/messages/announcements/AnnouncementFormScreen';
import { AnnouncementScreen } from '@/app/screens/messages/announcements/AnnouncementScreen';
import { ConversationScreen } from '@/app/screens/messages/ConversationScreen';
import { NewMessageScreen } from '@/app/screens/messages/NewMessageScreen';
import { SchoolMessagesScreen } from '@/app/screens/messages/SchoolMessagesScreen';
import { ClassDetailScreen } from '@/app/screens/pupils/classes/ClassDetailScreen';
import { ClassFormScreen } from '@/app/screens/pupils/classes/ClassFormScreen';
import { NewYearScreen } from '@/app/screens/pupils/classes/NewYearScreen';
import { PupilFormScreen } from '@/app/screens/pupils/PupilFormScreen';
import { PupilSearchScreen } from '@/app/screens/pupils/PupilSearchScreen';
import { ClassRollsScreen } from '@/app/screens/pupils/supervisors/ClassRollsScreen';
import { ClassAbsencesScreen } from '@/app/screens/reports/analysis/ClassAbsencesScreen';
import { SchoolAnalysisScreen } from '@/app/screens/reports/analysis/SchoolAnalysisScreen';
import { SchoolOverviewScreen } from '@/app/screens/reports/analysis/SchoolOverviewScreen';
import { AbsentPupilsScreen } from '@/app/screens/reports/dashboard/AbsentPupilsScreen';
import { DayAttendanceScreen } from '@/app/screens/reports/dashboard/DayAttendanceScreen';
import { PupilDetailScreen } from '@/app/screens/reports/history/PupilDetailScreen';
import { MissingRollsScreen } from '@/app/screens/rolls/approvals/MissingRollsScreen';
import { RollApprovalsScreen } from '@/app/screens/rolls/approvals/RollApprovalsScreen';
import { RollHistoryScreen } from '@/app/screens/rolls/approvals/RollHistoryScreen';
import { DaySheetScreen } from '@/app/screens/rolls/daySheet/DaySheetScreen';
import { SyncQueueScreen } from '@/app/screens/rolls/sync/SyncQueueScreen';
import { TakeRollScreen } from '@/app/screens/rolls/TakeRollScreen';
import { CalendarPeriodFormScreen } from '@/app/screens/schools/calendar/CalendarPeriodFormScreen';
import { CalendarScreen } from '@/app/screens/schools/calendar/CalendarScreen';
import { ClassTimetableScreen } from '@/app/screens/timetable/ClassTimetableScreen';
import { GroupFormScreen } from '@/app/screens/timetable/groups/GroupFormScreen';
import { PupilGroupsScreen } from '@/app/screens/timetable/groups/PupilGroupsScreen';
import { RegisterSupervisorsScreen } from '@/app/screens/timetable/registers/RegisterSupervisorsScreen';
import { RollModeScreen } from '@/app/screens/timetable/registers/RollModeScreen';
import { SlotFormScreen } from '@/app/screens/timetable/SlotFormScreen';

import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens that need a membership, by feature. */
export const schoolScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />

    <Stack.Screen name="SchoolDetails" component={SchoolDetailsScreen} />
    <Stack.Screen name="RequestDeletion" component={RequestDeletionScreen} />
    <Stack.Screen name="ChangeAddress" component={ChangeAddressScreen} />
    <Stack.Screen name="VerifyAddress" component={VerifyAddressScreen} />

    <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
    <Stack.Screen name="SchoolAlerts" component={SchoolAlertsScreen} />
    <Stack.Screen name="AlertThresholds" component={AlertThresholdsScreen} />

    <Stack.Screen name="FollowUpPriority" component={FollowUpPriorityScreen} />
    <Stack.Screen name="PupilTimeline" component={PupilTimelineScreen} />

    <Stack.Screen name="ExcuseForm" component={ExcuseFormScreen} />
    <Stack.Screen name="ExcuseReview" component={ExcuseReviewScreen} />

    <Stack.Screen name="ImportPupils" component={ImportPupilsScreen} />
    <Stack.Screen name="ImportStaff" component={ImportStaffScreen} />
    <Stack.Screen name="ImportTimetable" component={ImportTimetableScreen} />

    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="InviteEveryone" component={InviteEveryoneScreen} />
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <Stack.Screen name="UnreachableFamilies" component={UnreachableFamiliesScreen} />
    <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />

    <Stack.Screen name="SchoolMessages" component={SchoolMessagesScreen} />
    {/* With getId, a push about another conversation does not take over a typed text. */}
    <Stack.Screen
      name="Conversation"
      component={ConversationScreen}
      getId={({ params }) => params.conversationId}
    />
    <Stack.Screen name="NewMessage" component={NewMessageScreen} />
    <Stack.Screen name="Announcement" component={AnnouncementScreen} />
    <Stack.Screen name="AnnouncementForm" component={AnnouncementFormScreen} />

    <Stack.Screen name="PupilForm" component={PupilFormScreen} />
    <Stack.Screen name="PupilSearch" component={PupilSearchScreen} />
    <Stack.Screen name="ClassForm" component={ClassFormScreen} />
    <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
    <Stack.Screen name="ClassRolls" component={ClassRollsScreen} />
    <Stack.Screen name="NewYear" component={NewYearScreen} />

    <Stack.Screen name="SchoolOverview" component={SchoolOverviewScreen} />
    <Stack.Screen name="SchoolAnalysis" component={SchoolAnalysisScreen} />
    <Stack.Screen name="DayAttendance" component={DayAttendanceScreen} />
    <Stack.Screen name="AbsentPupils" component={AbsentPupilsScreen} />
    <Stack.Screen name="ClassAbsences" component={ClassAbsencesScreen} />
    <Stack.Screen name="PupilDetail" component={PupilDetailScreen} />

    <Stack.Screen name="TakeRoll" component={TakeRollScreen} />
    <Stack.Screen name="DaySheet" component={DaySheetScreen} />
    <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
    <Stack.Screen name="MissingRolls" component={MissingRollsScreen} />
    <Stack.Screen name="RollApprovals" component={RollApprovalsScreen} />
    <Stack.Screen name="RollHistory" component={RollHistoryScreen} />

    <Stack.Screen name="Calendar" component={CalendarScreen} />
    <Stack.Screen name="CalendarPeriodForm" component={CalendarPeriodFormScreen} />

    <Stack.Screen name="ClassTimetable" component={ClassTimetableScreen} />
    <Stack.Screen name="SlotForm" component={SlotFormScreen} />
    <Stack.Screen name="PupilGroups" component={PupilGroupsScreen} />
    <Stack.Screen name="GroupForm" component={GroupFormScreen} />
    <Stack.Screen name="RollMode" component={RollModeScreen} />
    <Stack.Screen name="RegisterSupervisors" component={RegisterSupervisorsScreen} />
  </>
);
