import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  icon: IconName;
  onPress: () => void;
}

/** A field that looks like an input and opens a picker. */
export function PickerField({
  valueLabel,
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = valueLabel || t('common.select');
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={onPress}
        className={clsx(
          'min-h-[52px] flex-row items-center gap-2 rounded-input border-2 bg-control px-3.5 py-2',
          frameProps.error ? 'border-danger' : 'border-transparent',
        )}
      >
        <Text
          variant="row"
          weight="regular"
          color={valueLabel ? 'foreground' : 'muted'}
          className="flex-1"
        >
          {text}
        </Text>
        <Icon name={icon} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}
