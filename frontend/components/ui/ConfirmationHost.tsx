import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useConfirmationStore } from '@/stores/confirmationStore';
import { GUTTER } from '@/theme/tokens';

import { Button } from './Button';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.85;

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  const { height } = useWindowDimensions();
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
        <ScrollView
          role="alertdialog"
          aria-label={title}
          className="grow-0 rounded-card border border-outline bg-card"
          contentContainerClassName="gap-2 p-6"
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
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
        </ScrollView>
      </Modal>
    </Portal>
  );
}
