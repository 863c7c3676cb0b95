import { clsx } from 'clsx';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import type { TextColor } from './tones';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable; null shows nothing. */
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
  onPress,
  trailing = onPress && <Icon name="chevron-forward" color="muted" size={18} />,
  isOutlined,
  children,
}: ListRowProps): ReactElement {
  const className = clsx(
    'min-h-14 flex-row items-center gap-3 py-3',
    isOutlined && 'rounded-row border border-outline bg-card px-3.5',
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="row" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </View>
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
