import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePalette } from '@/hooks/useTheme';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fillClass: 'bg-primary', color: 'on-primary' },
  secondary: { fillClass: 'bg-control', color: 'foreground' },
  danger: { fillClass: 'bg-danger-tint', color: 'danger' },
  text: { fillClass: 'bg-transparent', color: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 48 points high instead of 56, for a button inside a card or a row. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

/** Built on TouchableRipple because Paper's Button truncates its label to one line. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { fillClass, color } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <View
      className={clsx(
        'justify-center overflow-hidden rounded-button',
        fillClass,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {/* With flexGrow here, Yoga would give a button of automatic width the screen's height. */}
      <TouchableRipple
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={() => onPress()}
      >
        <View
          className={clsx(
            'flex-row items-center justify-center gap-2 py-2',
            isCompact ? 'min-h-12 px-3' : 'min-h-14 px-4',
          )}
        >
          {isBusy && <ActivityIndicator color={palette[color]} aria-hidden />}
          {!isBusy && icon && <Icon name={icon} color={color} size={isCompact ? 18 : 20} />}
          <Text
            variant={isCompact ? 'body' : 'row'}
            weight="semibold"
            color={color}
            maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Omits the circular fill. */
  isPlain?: boolean;
  color?: 'foreground' | 'muted';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPlain,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'size-12 items-center justify-center rounded-full',
        !isPlain && 'bg-control',
        isDisabled && 'opacity-30',
      )}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}
