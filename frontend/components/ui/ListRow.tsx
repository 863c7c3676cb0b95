import { clsx } from 'clsx';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { Icon } from './Icon';
import { Text } from './Text';
import type { TextColor } from './tones';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  leading?: ReactNode;
  /** At the end of the row, or under the subtitle in a narrow layout. */
  badge?: ReactNode;
  /** Defaults to a chevron when the row is pressable and has no badge; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Draws the row as an outlined card. */
  isOutlined?: boolean;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  badge,
  onPress,
  trailing = onPress && !badge && <Icon name="chevron-forward" color="muted" size={18} />,
  isOutlined,
  children,
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const className = clsx(
    'min-h-14 flex-row items-center py-3',
    isNarrow ? 'gap-2' : 'gap-3',
    isOutlined && 'rounded-row border border-outline bg-card',
    isOutlined && (isNarrow ? 'px-2.5' : 'px-3.5'),
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="row" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {isNarrow && badge ? <View className="mt-1 items-start">{badge}</View> : null}
        {children}
      </View>
      {!isNarrow && badge ? <View className="max-w-[48%]">{badge}</View> : null}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable className={className} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={className}>{content}</View>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-outline" />;
}

/** Rows in one card with dividers between them, as in Settings. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-row border border-outline bg-card px-4">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
