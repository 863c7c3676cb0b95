import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, type IconName, Text } from '@/components/ui';

interface Step<Value> {
  label: string;
  /** null disables the button. */
  value: Value | null;
}

interface StepperProps<Value> {
  label: string;
  previous: Step<Value>;
  next: Step<Value>;
  onChange: (value: Value) => void;
}

export function Stepper<Value>({
  label,
  previous,
  next,
  onChange,
}: StepperProps<Value>): ReactElement {
  function renderButton(icon: IconName, step: Step<Value>): ReactElement {
    return (
      <IconButton
        isPlain
        icon={icon}
        label={step.label}
        isDisabled={step.value === null}
        onPress={() => step.value !== null && onChange(step.value)}
      />
    );
  }

  return (
    <View className="-mb-2 flex-row items-center">
      {renderButton('chevron-back', previous)}
      <Text variant="row" aria-live="polite" className="flex-1 text-center">
        {label}
      </Text>
      {renderButton('chevron-forward', next)}
    </View>
  );
}
