import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui';
import { type SmsParentScope, useSmsParentPreview } from '@/hooks/members/useSmsParents';

import { SmsParentsSheet } from './SmsParentsSheet';

interface SmsSetupButtonProps {
  scope: SmsParentScope;
  formatLabel: (pupilCount: number) => string;
  variant?: 'primary' | 'secondary';
}

/** For an admin, while a pupil in scope has a parent_phone that no alert would reach. */
export function SmsSetupButton({ scope, formatLabel, variant }: SmsSetupButtonProps): ReactElement {
  const pupilCount = useSmsParentPreview(scope).data?.pupil_count ?? 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {pupilCount > 0 && (
        <Button
          isCompact
          variant={variant}
          icon="chatbubble"
          label={formatLabel(pupilCount)}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <SmsParentsSheet scope={scope} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
