import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value extends string> {
  /** hasDot marks a tab that holds something new, until it is selected. */
  options: readonly { value: Value; label: string; hasDot?: boolean }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  role?: 'tab' | 'radio';
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedTabsProps<Value>): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      className="flex-row rounded-button bg-control px-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: isSelected }}
            onPress={() => onChange(option.value)}
            // Equal widths would split the longest label of a narrow layout.
            className={clsx('min-h-12 px-0.5 py-1', isNarrow ? 'shrink grow' : 'flex-1')}
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[12px] px-0.5',
                isSelected ? 'bg-primary' : 'bg-transparent',
              )}
            >
              <Text
                variant={isNarrow ? 'secondary' : 'body'}
                weight="semibold"
                color={isSelected ? 'on-primary' : 'muted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </Text>
              {option.hasDot && !isSelected && (
                <View className="absolute right-1 top-0.5 size-2 rounded-full bg-accent" />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SegmentedField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: FieldProps & Omit<SegmentedTabsProps<Value>, 'role'>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <SegmentedTabs role="radio" options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
