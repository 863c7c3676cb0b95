import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';

const SHAPE_CLASSES = { card: 'rounded-card p-5', row: 'rounded-row p-4' };

const OUTLINE_CLASSES = {
  default: 'border-outline',
  primary: 'border-primary',
  danger: 'border-danger',
  warning: 'border-warning',
};

interface CardProps {
  children: ReactNode;
  shape?: keyof typeof SHAPE_CLASSES;
  outline?: keyof typeof OUTLINE_CLASSES;
  /** A pressable card must not contain other controls. */
  onPress?: () => void;
  className?: string;
}

export function Card({
  children,
  shape = 'card',
  outline = 'default',
  onPress,
  className,
}: CardProps): ReactElement {
  const classes = clsx('border bg-card', SHAPE_CLASSES[shape], OUTLINE_CLASSES[outline], className);
  return onPress ? (
    <Touchable className={classes} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View className={classes}>{children}</View>
  );
}
