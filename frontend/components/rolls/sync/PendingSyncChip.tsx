import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Touchable } from '@/components/ui';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { selectSubmissions } from '@/services/offline/selectors';
import type { SubmissionState } from '@/utils/domain/submissions';

import { SUBMISSION_STYLES } from './SubmissionStates';

const STATES_BY_PRIORITY: SubmissionState[] = [
  'queued',
  'refused',
  'rejected',
  'partly_saved',
  'approved',
  'pending_approval',
];

/** Counts the rolls in the most urgent state and opens their list. Empty when there is none. */
export function PendingSyncChip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const states = useOfflineStore(selectSubmissions).map(({ state }) => state);
  const shownState = STATES_BY_PRIORITY.find((state) => states.includes(state));
  if (!shownState) return null;

  const count = states.filter((state) => state === shownState).length;
  const label = t(`sync.chip.${shownState}`, { count });
  return (
    <Touchable
      aria-label={label}
      className="min-h-12 max-w-44 justify-center"
      onPress={() => navigation.navigate('SyncQueue')}
    >
      <Badge label={label} {...SUBMISSION_STYLES[shownState]} />
    </Touchable>
  );
}
