import { createContext, type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

/** The views of the enclosing form's fields that show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error?: string }): ReactElement | null {
  if (!error) return null;
  return (
    <Text variant="secondary" color="danger" role="alert" accessibilityLiveRegion="polite">
      {error}
    </Text>
  );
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
  const frame = useRef<View>(null);
  const invalidFields = use(InvalidFieldsContext);
  useEffect(() => {
    const view = frame.current;
    if (!error || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [error, invalidFields]);

  return (
    <View ref={frame} collapsable={false} className="gap-1.5">
      <Text variant="secondary" weight="medium" color="foreground">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}
