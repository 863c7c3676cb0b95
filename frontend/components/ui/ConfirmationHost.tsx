import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useConfirmationStore } from '@/stores/confirmationStore';
import { COMPACT_FONT_SCALE, GUTTER } from '@/theme/tokens';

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
        <View
          role="alertdialog"
          aria-label={title}
          className="gap-2 rounded-card border border-outline bg-card p-6"
          style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
        >
          <ScrollView
            className="mb-3 grow-0"
            contentContainerClassName="gap-2"
            alwaysBounceVertical={false}
          >
            <Text
              variant="heading"
              role="heading"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="text-center"
            >
              {title}
            </Text>
            <Text color="muted" className="text-center">
              {message}
            </Text>
          </ScrollView>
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
