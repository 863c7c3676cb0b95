import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useIsOnline, useIsServerUnreachable } from '@/hooks/useIsOnline';
import type { QueryState } from '@/services/api/combineQueries';
import { getErrorMessage, hasErrorCode } from '@/services/api/errors';
import { formatSyncTime } from '@/utils/formatting/dates';

import { Badge } from './Badge';
import { EmptyState, ForbiddenState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Gives the age of a query's data while the server cannot be reached. */
export function OfflineBadge({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const isServerUnreachable = useIsServerUnreachable(query.error);
  if (!isServerUnreachable) return null;
  return (
    <Badge
      icon="cloud-offline"
      label={t('common.offlineSince', { time: formatSyncTime(query.dataUpdatedAt) })}
      className="mx-5 mb-2 self-center"
    />
  );
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** Skeleton blocks in the shape of the content. */
  skeleton: ReactNode;
  /** For a section inside a screen's content: no gutters and no offline badge. */
  isInline?: boolean;
  /** Omitted by a screen that renders the boundary only while it has no data. */
  children?: (data: Data) => ReactNode;
}

/** Shows a query's loading, offline, refused or failed state, or its content. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  isInline,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error } = query;

  if (hasErrorCode(error, 'forbidden')) return <ForbiddenState />;
  if (data !== undefined) {
    return (
      <>
        {!isInline && <OfflineBadge query={query} />}
        {children?.(data)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (error) {
    const errorState = (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('common.loadFailedTitle')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: query.refetch }}
      />
    );
    // With large text, Retry can be below the screen's edge.
    return isInline ? errorState : <ScrollView>{errorState}</ScrollView>;
  }
  return <Skeleton isInline={isInline}>{skeleton}</Skeleton>;
}
