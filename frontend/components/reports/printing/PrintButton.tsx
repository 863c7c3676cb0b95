import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

interface PrintButtonProps {
  icon?: 'print-outline' | 'share-outline';
  renderSheet: (onClose: () => void) => ReactElement;
}

export function PrintButton({
  icon = 'print-outline',
  renderSheet,
}: PrintButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={t('printing.open')} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
