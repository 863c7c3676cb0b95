import type { ReactElement, ReactNode } from 'react';

import { SkeletonBlock, SkeletonMetrics } from '@/components/ui';

interface ReportSkeletonProps {
  metricCount?: number;
  children: ReactNode;
}

/** The period stepper and the metric row, followed by children. */
export function ReportSkeleton({ metricCount, children }: ReportSkeletonProps): ReactElement {
  return (
    <>
      <SkeletonBlock className="mb-2 mt-4 h-4 w-2/5 self-center rounded-full" />
      <SkeletonMetrics metricCount={metricCount} />
      {children}
    </>
  );
}
