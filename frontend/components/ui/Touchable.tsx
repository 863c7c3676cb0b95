import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A button of any shape, dimmed while it is pressed. */
export function Touchable({ className, ...props }: PressableProps): ReactElement {
  return <Pressable role="button" className={clsx('active:opacity-60', className)} {...props} />;
}
