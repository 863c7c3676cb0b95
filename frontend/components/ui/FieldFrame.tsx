import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A form control's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="secondary" weight="medium" color="foreground">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </Text>
      {children}
      {error ? (
        <Text variant="secondary" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}
