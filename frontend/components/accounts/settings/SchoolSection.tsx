import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useQueuedRollCount } from '@/hooks/rolls/sync/useQueuedRollCount';
import { usePermissions } from '@/hooks/usePermissions';

const SCHOOL_LINKS = [
  { routeName: 'Members', icon: 'people' },
  { routeName: 'Calendar', icon: 'calendar' },
  { routeName: 'RollMode', icon: 'clipboard' },
  { routeName: 'AlertThresholds', icon: 'options' },
  { routeName: 'SchoolDetails', icon: 'business' },
] as const;

const REVIEW_LINKS = [
  { routeName: 'RollApprovals', icon: 'checkmark-done' },
  { routeName: 'ExcuseReview', icon: 'document-text' },
  { routeName: 'DeletionRequests', icon: 'person-remove' },
] as const;

type AdminLink = (typeof SCHOOL_LINKS | typeof REVIEW_LINKS)[number];

export function SchoolSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();
  const queuedRollCount = useQueuedRollCount();
  if (!can('takeRoll')) return null;

  function renderLink({ routeName, icon }: AdminLink): ReactElement {
    return (
      <ListRow
        key={routeName}
        title={t(`settings.links.${routeName}.title`)}
        subtitle={t(`settings.links.${routeName}.description`)}
        leading={<IconCircle name={icon} />}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('settings.sections.school')} />
      <RowGroup>
        {can('manageSchool') && SCHOOL_LINKS.map(renderLink)}
        <ListRow
          title={t('settings.syncQueue')}
          subtitle={t('settings.queuedRollCount', { count: queuedRollCount })}
          leading={
            <IconCircle name="cloud-upload" tone={queuedRollCount > 0 ? 'warning' : 'accent'} />
          }
          onPress={() => navigation.navigate('SyncQueue')}
        />
      </RowGroup>
      {can('manageSchool') && (
        <>
          <SectionHeader title={t('settings.sections.review')} />
          <RowGroup>{REVIEW_LINKS.map(renderLink)}</RowGroup>
        </>
      )}
    </>
  );
}
