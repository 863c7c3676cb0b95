import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/accounts/settings/AccountSection';
import { OptionRow } from '@/components/accounts/settings/OptionRow';
import { PreferencesSection } from '@/components/accounts/settings/PreferencesSection';
import { ProfileCard } from '@/components/accounts/settings/ProfileCard';
import { SchoolSection } from '@/components/accounts/settings/SchoolSection';
import { RowGroup, ScreenScrollView, TabScreen, Text } from '@/components/ui';
import { useAccount, useMembership } from '@/hooks/useMembership';
import { setActiveMember } from '@/stores/sessionStore';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { memberships } = useAccount();
  const membership = useMembership();

  return (
    <TabScreen title={t('common.tabs.Settings')} subtitle={membership.school.name}>
      <ScreenScrollView>
        <ProfileCard />
        {memberships.length > 1 && (
          <RowGroup>
            <OptionRow
              icon="swap-horizontal"
              title={t('settings.switchMembership')}
              options={memberships.map(({ id, school, role }) => ({
                value: id,
                label: school.name,
                description: t(`common.role.${role}`),
              }))}
              value={membership.id}
              onChange={setActiveMember}
            />
          </RowGroup>
        )}
        <SchoolSection />
        <PreferencesSection />
        <AccountSection />
        <Text variant="caption" className="text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScrollView>
    </TabScreen>
  );
}
