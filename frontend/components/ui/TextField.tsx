import type { ReactElement, ReactNode } from 'react';
import { type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { TextInput } from 'react-native-paper';

import type { FieldBinding } from '@/hooks/useForm';
import { usePalette } from '@/hooks/useTheme';
import { RADII } from '@/theme/tokens';
import { getCallingCode } from '@/utils/domain/phones';

import { BaseTextInput } from './BaseTextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoFocus'
  | 'inputMode'
  | 'maxLength'
  | 'multiline'
  | 'placeholder'
>;

interface TextFieldProps extends FieldProps, FieldBinding<string>, InputProps {
  prefix?: string;
  /** A control before the text. */
  leading?: ReactNode;
  /** Set on a form's last text field. Without it, the return key moves to the next field. */
  onSubmit?: () => void;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  onChange,
  onSubmit,
  prefix,
  leading,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const singleLineProps = {
    autoCorrect: false,
    enterKeyHint: onSubmit ? 'done' : 'next',
    submitBehavior: onSubmit ? 'blurAndSubmit' : 'submit',
    onSubmitEditing: onSubmit ?? (() => KeyboardController.setFocusTo('next')),
  } as const;

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        error={Boolean(error)}
        onChangeText={onChange}
        outlineColor="transparent"
        outlineStyle={{ borderRadius: RADII.input }}
        placeholderTextColor={palette.muted}
        style={{ backgroundColor: palette.control, fontSize: 15 }}
        contentStyle={{ flex: 1, minWidth: 0, minHeight: inputProps.multiline ? 112 : 52 }}
        render={(props) => (
          <View className="flex-row items-center">
            {leading}
            {prefix ? (
              <Text variant="row" weight="regular" color="muted" className="-mr-2 pl-4">
                {prefix}
              </Text>
            ) : null}
            <BaseTextInput {...props} />
            {error ? (
              <View className={inputProps.multiline ? 'self-start pr-4 pt-4' : 'pr-4'}>
                <Icon name="alert-circle" color="danger" />
              </View>
            ) : null}
          </View>
        )}
        {...(inputProps.multiline ? {} : singleLineProps)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function PhoneField({
  country,
  ...props
}: TextFieldProps & { country: string }): ReactElement {
  const isInternational = /^(\+|00)/.test(props.value);
  return (
    <TextField
      inputMode="tel"
      prefix={isInternational ? undefined : getCallingCode(country)}
      {...props}
    />
  );
}
