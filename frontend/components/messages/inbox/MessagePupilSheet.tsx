import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PupilPickerSheet } from '@/components/members/PickerSheets';
import { Avatar, ListRow, QueryBoundary, Sheet, SkeletonRows } from '@/components/ui';
import { useMessageScope } from '@/hooks/messages/useMessageLists';
import { useChildren } from '@/hooks/reports/parents/useChildren';
import { formatFullName } from '@/utils/formatting/names';

interface MessagePupilSheetProps {
  onSelect: (pupilId: string) => void;
  onClose: () => void;
}

function ChildSheet({ onSelect, onClose }: MessagePupilSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useChildren();
  return (
    <Sheet title={t('messages.pickChild')} onClose={onClose}>
      <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(children) => (
          <View>
            {children.length === 0 && <ListRow title={t('parents.noChildrenTitle')} />}
            {children.map((child) => (
              <ListRow
                key={child.id}
                title={child.first_name}
                subtitle={child.class_name}
                leading={<Avatar name={formatFullName(child)} />}
                onPress={() => {
                  onClose();
                  onSelect(child.id);
                }}
              />
            ))}
          </View>
        )}
      </QueryBoundary>
    </Sheet>
  );
}

/** Asks which pupil a new message is about. */
export function MessagePupilSheet({ onSelect, onClose }: MessagePupilSheetProps): ReactElement {
  const { t } = useTranslation();
  const { side } = useMessageScope();
  if (side === 'parent') return <ChildSheet onSelect={onSelect} onClose={onClose} />;
  return (
    <PupilPickerSheet
      title={t('messages.pickPupil')}
      onSelect={({ id }) => onSelect(id)}
      onClose={onClose}
    />
  );
}
