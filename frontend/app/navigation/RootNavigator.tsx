import type { ReactElement } from 'react';

import { authScreens, publicScreens } from '@/app/auth/routes';
import { onboardingScreens } from '@/app/onboarding/routes';
import { settingsScreens } from '@/app/screens/accounts/settings/routes';
import { alertsScreens } from '@/app/screens/alerts/routes';
import { casesScreens } from '@/app/screens/cases/routes';
import { excusesScreens } from '@/app/screens/excuses/routes';
import { importsScreens } from '@/app/screens/imports/routes';
import { membersScreens } from '@/app/screens/members/routes';
import { messagesScreens } from '@/app/screens/messages/routes';
import { classesScreens } from '@/app/screens/pupils/classes/routes';
import { pupilsScreens } from '@/app/screens/pupils/routes';
import { analysisScreens } from '@/app/screens/reports/analysis/routes';
import { historyScreens } from '@/app/screens/reports/history/routes';
import { approvalsScreens } from '@/app/screens/rolls/approvals/routes';
import { rollsScreens } from '@/app/screens/rolls/routes';
import { calendarScreens } from '@/app/screens/schools/calendar/routes';
import { timetableScreens } from '@/app/screens/timetable/routes';
import { selectMembership, useSessionStore } from '@/stores/sessionStore';

import { Stack } from './stack';
import { ignoreClosedScreenActions } from './stackRouter';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  const accountId = useSessionStore((state) => state.account?.id);
  const memberId = useSessionStore((state) => selectMembership(state)?.id);

  // A new navigationKey closes every screen of the previous account or membership.
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      UNSTABLE_router={ignoreClosedScreenActions}
    >
      <Stack.Group navigationKey={memberId ?? accountId ?? 'signed-out'}>
        {memberId !== undefined && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {alertsScreens}
            {analysisScreens}
            {approvalsScreens}
            {calendarScreens}
            {casesScreens}
            {classesScreens}
            {excusesScreens}
            {historyScreens}
            {importsScreens}
            {membersScreens}
            {messagesScreens}
            {pupilsScreens}
            {rollsScreens}
            {settingsScreens}
            {timetableScreens}
          </>
        )}
        {accountId === undefined ? authScreens : onboardingScreens}
        {publicScreens}
      </Stack.Group>
    </Stack.Navigator>
  );
}
