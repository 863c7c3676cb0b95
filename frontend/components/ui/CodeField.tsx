import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, type TextInputProps, View } from 'react-native';

import type { FieldBinding } from '@/hooks/useForm';

import { BaseTextInput } from './BaseTextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';

interface CodeBoxesProps {
  code: string;
  length: number;
  hasError?: boolean;
}

export function CodeBoxes({ code, length, hasError }: CodeBoxesProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-16 flex-1 items-center justify-center rounded-input border bg-card',
            hasError && 'border-danger',
            !hasError && (index <= code.length ? 'border-primary' : 'border-outline'),
          )}
        >
          <Text variant="metric">{code[index]}</Text>
        </View>
      ))}
    </View>
  );
}

type CodeFieldProps = FieldProps &
  FieldBinding<string> &
  Pick<TextInputProps, 'autoComplete' | 'autoFocus' | 'inputMode' | 'onSubmitEditing'> & {
    length: number;
  };

/** One transparent input covers the boxes, so that paste and autofill work. */
export function CodeField({
  label,
  hint,
  error,
  value,
  onChange,
  length,
  ...inputProps
}: CodeFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden>
          <CodeBoxes code={value} length={length} hasError={Boolean(error)} />
        </View>
        <BaseTextInput
          aria-label={label}
          value={value}
          onChangeText={(text) =>
            onChange(
              text
                .toUpperCase()
                .replace(/[^A-Z0-9]/g, '')
                .slice(0, length),
            )
          }
          autoCapitalize="characters"
          autoCorrect={false}
          caretHidden
          // Android's predictive keyboards repeat a word when onChangeText changes its case.
          keyboardType={Platform.select({ android: 'visible-password', ios: 'ascii-capable' })}
          // iOS ignores touches on a view with an opacity of 0.01 or less.
          style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}
