import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Step<Value> {
  label: string;
  /** null disables the button. */
  value: Value | null;
}

interface StepperProps<Value> {
  /** The current value as text, or a control that shows it. */
  label: string | ReactElement;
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
      <View className="flex-1">
        {typeof label === 'string' ? (
          <Text variant="row" accessibilityLiveRegion="polite" className="text-center">
            {label}
          </Text>
        ) : (
          label
        )}
      </View>
      {renderButton('chevron-forward', next)}
    </View>
  );
}
