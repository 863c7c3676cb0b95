import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useConfirmationStore } from '@/stores/confirmationStore';
import { GUTTER } from '@/theme/tokens';

import { Button } from './Button';
import { Text } from './Text';

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive, resolve } = confirmation;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => resolve(undefined)}
        overlayAccessibilityLabel={t('common.closeSheet')}
        contentContainerStyle={{ margin: GUTTER, shadowColor: 'transparent' }}
      >
        <View
          role="alertdialog"
          aria-label={title}
          className="gap-2 rounded-card border border-outline bg-card p-6"
        >
          <Text variant="heading" role="heading" className="text-center">
            {title}
          </Text>
          <Text color="muted" className="mb-3 text-center">
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => resolve(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => resolve(false)}
          />
        </View>
      </Modal>
    </Portal>
  );
}
