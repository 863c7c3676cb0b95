import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { confirmDiscard, useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import type { FormStatus } from '@/hooks/useForm';

import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { ScreenFooter, type ScreenLayoutProps, StackScreen } from './Screen';
import { Sheet, type SheetProps } from './Sheet';

interface FormProps {
  form: FormStatus;
  /** Defaults to "Save". */
  submitLabel?: string;
}

function SubmitButton({ form, submitLabel }: FormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={submitLabel ?? t('common.save')}
      isBusy={form.isSubmitting}
      onPress={form.submit}
    />
  );
}

interface FormScreenProps extends ScreenLayoutProps, FormProps {
  /** False lets the user leave without confirming that the input is discarded. */
  confirmsDiscard?: boolean;
}

export function FormScreen({
  form,
  submitLabel,
  confirmsDiscard = true,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  useDiscardConfirmation(confirmsDiscard && form.isDirty && !form.isSubmitting);

  return (
    <StackScreen {...screenProps}>
      <FormScrollView form={form}>{children}</FormScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          <SubmitButton form={form} submitLabel={submitLabel} />
        </ScreenFooter>
      </KeyboardStickyView>
    </StackScreen>
  );
}

export function FormSheet({
  form,
  submitLabel,
  onClose,
  children,
  ...sheetProps
}: SheetProps & FormProps): ReactElement {
  async function closeSheet(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      isDismissible={!form.isDirty}
      footer={<SubmitButton form={form} submitLabel={submitLabel} />}
      onClose={closeSheet}
    >
      {children}
    </Sheet>
  );
}
