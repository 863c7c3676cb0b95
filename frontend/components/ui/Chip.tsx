import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { FieldBinding } from '@/hooks/useForm';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** A checkbox toggles by itself; a button opens a sheet or fills a field. */
  role?: 'checkbox' | 'radio' | 'button' | 'tab';
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  /** Shares its row's width equally with the other chips. */
  isStretched?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'checkbox',
  leadingIcon,
  trailingIcon,
  accessibilityLabel = label,
  isStretched,
}: ChipProps): ReactElement {
  const color = isSelected ? 'on-primary' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'checkbox' || role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={onPress}
      className={clsx('min-h-12 justify-center', isStretched ? 'flex-1 px-0.5' : 'min-w-12')}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1.5 rounded-full border py-2',
          !isStretched && 'px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-outline bg-transparent',
        )}
      >
        {leadingIcon && <Icon name={leadingIcon} color={isSelected ? color : 'accent'} size={16} />}
        <Text
          variant="secondary"
          weight="medium"
          color={color}
          maxFontSizeMultiplier={isStretched ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

interface ChipTabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A second level of tabs, under SegmentedTabs. */
export function ChipTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChipTabsProps<Value>): ReactElement {
  return (
    <ChipRow>
      <View role="tablist" className="flex-row gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="tab"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ChipRow>
  );
}

export function SuggestionChips({
  suggestions,
  value,
  onChange,
}: FieldBinding<string> & { suggestions: string[] }): ReactElement[] {
  return suggestions.map((text) => (
    <Chip
      key={text}
      role="button"
      label={text}
      isSelected={text === value}
      onPress={() => onChange(text)}
    />
  ));
}

/** A row of chips that scrolls past the screen's gutters. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
