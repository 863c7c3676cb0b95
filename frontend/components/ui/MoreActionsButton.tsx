import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './Button';

interface MoreActionsButtonProps {
  title: string;
  actions: SheetAction[];
}

export function MoreActionsButton({ title, actions }: MoreActionsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
