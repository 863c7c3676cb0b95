import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertsScreen } from '@/app/tabs/AlertsScreen';
import { AnalysisScreen } from '@/app/tabs/AnalysisScreen';
import { ClassesScreen } from '@/app/tabs/ClassesScreen';
import { DashboardHomeScreen } from '@/app/tabs/DashboardHomeScreen';
import { MessagesScreen } from '@/app/tabs/MessagesScreen';
import { ParentAlertsScreen } from '@/app/tabs/ParentAlertsScreen';
import { ParentHomeScreen } from '@/app/tabs/ParentHomeScreen';
import { SchoolsScreen } from '@/app/tabs/SchoolsScreen';
import { SettingsScreen } from '@/app/tabs/SettingsScreen';
import { TeacherHomeScreen } from '@/app/tabs/TeacherHomeScreen';
import { TimetableScreen } from '@/app/tabs/TimetableScreen';
import { UnknownRoleScreen } from '@/app/tabs/UnknownRoleScreen';
import { Icon } from '@/components/ui';
import { useUnreadCounts } from '@/hooks/messages/useUnreadCounts';
import { useMembership } from '@/hooks/useMembership';
import { usePalette } from '@/hooks/useTheme';
import type { Role } from '@/services/api/generated';
import { playSelectionHaptic } from '@/services/haptics';
import { FONT_FAMILIES, SMALL_PHONE_WIDTH } from '@/theme/tokens';
import { formatMessagesLabel } from '@/utils/formatting/messages';

import type { TabParamList } from './stack';

const TAB_BAR_HEIGHT = 64;

const TAB_ICONS = {
  Home: 'home',
  Classes: 'people',
  Timetable: 'calendar',
  Alerts: 'notifications',
  Analysis: 'stats-chart',
  Schools: 'business',
  Messages: 'chatbubbles',
  Settings: 'settings',
} as const;

type TabList = [keyof TabParamList, ComponentType][];

const UNKNOWN_ROLE_TABS: TabList = [['Home', UnknownRoleScreen]];

const TABS_BY_ROLE: Record<Role, TabList> = {
  admin: [
    ['Home', DashboardHomeScreen],
    ['Classes', ClassesScreen],
    ['Alerts', AlertsScreen],
    ['Analysis', AnalysisScreen],
  ],
  teacher: [
    ['Home', TeacherHomeScreen],
    ['Classes', ClassesScreen],
    ['Timetable', TimetableScreen],
    ['Messages', MessagesScreen],
  ],
  official: [
    ['Home', DashboardHomeScreen],
    ['Schools', SchoolsScreen],
    ['Analysis', AnalysisScreen],
  ],
  parent: [
    ['Home', ParentHomeScreen],
    ['Timetable', TimetableScreen],
    ['Alerts', ParentAlertsScreen],
    ['Messages', MessagesScreen],
  ],
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { totalCount: unreadCount } = useUnreadCounts();
  const messagesOptions = {
    tabBarAccessibilityLabel: formatMessagesLabel(unreadCount),
    tabBarBadge: unreadCount || undefined,
    tabBarBadgeStyle: {
      backgroundColor: palette.primary,
      color: palette['on-primary'],
      fontFamily: FONT_FAMILIES.semibold,
      fontSize: 11,
    },
  };

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => void playSelectionHaptic() }}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
        tabBarInactiveTintColor: palette.muted,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4, elevation: 0 },
        // Poppins is clipped without an explicit line height.
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.medium,
          fontWeight: 'normal',
          fontSize: width <= SMALL_PHONE_WIDTH ? 10 : 11,
          lineHeight: 16,
          flexShrink: 0,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            color={focused ? 'accent' : 'muted'}
            size={24}
          />
        ),
      })}
    >
      {(TABS_BY_ROLE[role] ?? UNKNOWN_ROLE_TABS).map(([name, component]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={name === 'Messages' ? messagesOptions : undefined}
        />
      ))}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
