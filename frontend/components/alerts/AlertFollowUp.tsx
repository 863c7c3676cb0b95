import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFooter, ScreenScrollView, SectionHeader } from '@/components/ui';
import { useAlertActions } from '@/hooks/alerts/useAlertActions';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePermissions } from '@/hooks/usePermissions';
import type { AlertDetail } from '@/services/api/generated';

import { AlertActionButtons } from './AlertActionButtons';
import { AlertNoteSheet } from './AlertNoteSheet';
import { AlertPupilCard } from './AlertPupilCard';
import { AlertTimeline } from './AlertTimeline';
import { NextFollowUpBadge } from './NextFollowUpBadge';

export function AlertFollowUp({ alert }: { alert: AlertDetail }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const actions = useAlertActions(alert.school_id);
  const canAct = usePermissions(alert.school_id).can('manageAlerts');
  const badge = alert.next_follow_up && <NextFollowUpBadge followUp={alert.next_follow_up} />;

  return (
    <>
      <ScreenScrollView>
        <AlertPupilCard alert={alert} />
        <SectionHeader
          title={t(canAct ? 'alerts.detail.followUp' : 'alerts.detail.history')}
          trailing={!isNarrow && badge}
        />
        {isNarrow && badge}
        <AlertTimeline alert={alert} />
      </ScreenScrollView>
      {canAct && (
        <ScreenFooter>
          <AlertActionButtons isInFooter alerts={[alert]} actions={actions} />
        </ScreenFooter>
      )}
      {actions.noteAlerts.length > 0 && <AlertNoteSheet actions={actions} />}
    </>
  );
}
