import type { ReactElement } from 'react';

import { Card, SkeletonBlock, SkeletonRows } from '@/components/ui';

const CARD_COUNT = 4;

export function AlertCardSkeletons(): ReactElement {
  return (
    <>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} shape="row" className="gap-3">
          <SkeletonRows rowCount={1} />
          <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
          <SkeletonBlock className="h-6 w-2/5 rounded-full" />
        </Card>
      ))}
    </>
  );
}
