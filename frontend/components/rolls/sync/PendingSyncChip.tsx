import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Touchable } from '@/components/ui';
import { type SubmissionState, useRollQueueStore } from '@/stores/rollQueueStore';

import { SUBMISSION_STYLES } from './submissionStyles';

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
  const states = useRollQueueStore(({ submissions }) => submissions).map(({ state }) => state);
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
