import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SmsSwitchRow } from '@/components/members/SmsSwitchRow';
import { NotificationSettingsRow } from '@/components/notifications/NotificationSettingsRow';
import { type Option, RowGroup, SectionHeader } from '@/components/ui';
import { setAccountLanguage } from '@/hooks/accounts/settings/useLanguageSync';
import { useAccount, useMembership } from '@/hooks/useMembership';
import { type Language, LANGUAGE_NAMES } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { hasPermission } from '@/utils/domain/permissions';

import { OptionRow } from './OptionRow';

const THEMES = ['system', 'light', 'dark'] as const;

export const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'fr', label: LANGUAGE_NAMES.fr },
  { value: 'en', label: LANGUAGE_NAMES.en },
];

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const { memberships, language: savedLanguage } = useAccount();
  const messageLanguage = useSessionStore((state) => state.unsentLanguage) ?? savedLanguage;
  const membership = useMembership();
  const preferences = usePreferencesStore();

  return (
    <>
      <SectionHeader title={t('settings.sections.preferences')} />
      <RowGroup>
        {memberships.some((membership) => hasPermission(membership, 'exchangeMessages')) && (
          <NotificationSettingsRow />
        )}
        {hasPermission(membership, 'receiveSms') && <SmsSwitchRow member={membership} />}
        <OptionRow
          icon="language"
          title={t('settings.language')}
          detail={
            messageLanguage === preferences.language
              ? undefined
              : t(`settings.messageLanguage.${messageLanguage}`)
          }
          options={LANGUAGE_OPTIONS}
          value={preferences.language}
          onChange={setAccountLanguage}
        />
        <OptionRow
          icon="contrast"
          title={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => usePreferencesStore.setState({ theme })}
        />
      </RowGroup>
    </>
  );
}
