import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './Button';
import type { IconName } from './Icon';

interface SheetButtonProps {
  icon: IconName;
  label: string;
  renderSheet: (onClose: () => void) => ReactElement;
}

export function SheetButton({ renderSheet, ...buttonProps }: SheetButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

interface MenuButtonProps {
  icon?: IconName;
  label?: string;
  title: string;
  subtitle?: string;
  actions: SheetAction[];
}

export function MenuButton({ icon, label, ...sheetProps }: MenuButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SheetButton
      icon={icon ?? 'ellipsis-horizontal'}
      label={label ?? t('common.moreActions')}
      renderSheet={(onClose) => <ActionSheet {...sheetProps} onClose={onClose} />}
    />
  );
}
