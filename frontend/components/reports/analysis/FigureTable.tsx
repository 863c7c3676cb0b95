import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';

function getCellClasses(isNarrow = false): string {
  return isNarrow ? 'w-14 items-center' : 'w-[76px] items-end';
}

interface TableHeaderProps {
  title?: string;
  columns: string[];
  /** For columns of counts. */
  isNarrow?: boolean;
}

export function TableHeader({ title, columns, isNarrow }: TableHeaderProps): ReactElement {
  // In a narrow layout, a row's title is above its cells.
  const showsTitle = !useIsNarrowLayout();
  return (
    <View aria-hidden className="flex-row px-3 pb-1">
      <Text variant="caption" className="flex-1">
        {showsTitle && title}
      </Text>
      {columns.map((column) => (
        <View key={column} className={getCellClasses(isNarrow)}>
          <Text variant="caption" maxFontSizeMultiplier={isNarrow ? 1 : COMPACT_FONT_SCALE}>
            {column}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps {
  title: string;
  subtitle?: string;
  /** The whole row in words: a screen reader does not see the column headers. */
  accessibilityLabel: string;
  isFlagged?: boolean;
  /** Wraps a long title beside the cells. By default it takes a line above them. */
  isTitleWrapped?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

export function TableRow({
  title,
  subtitle,
  accessibilityLabel,
  isFlagged,
  isTitleWrapped,
  onPress,
  children,
}: TableRowProps): ReactElement {
  const props = {
    'aria-label': accessibilityLabel,
    className: clsx(
      'my-0.5 min-h-12 flex-row flex-wrap content-center items-center gap-y-1 rounded-button px-3 py-1.5',
      isFlagged ? 'bg-danger-tint' : 'bg-transparent',
    ),
  };
  const content = (
    <>
      <View className={isTitleWrapped ? 'flex-1' : 'max-w-full'}>
        <View className="flex-row items-center gap-0.5">
          <Text weight="semibold" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="shrink">
            {title}
          </Text>
          {onPress && <Icon name="chevron-forward" color="muted" size={13} />}
        </View>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      <View className="ml-auto flex-row items-center">{children}</View>
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...props} accessible role="group">
      {content}
    </View>
  );
}

interface TableCellProps {
  value: string;
  caption?: string;
  isNarrow?: boolean;
  isFlagged?: boolean;
}

export function TableCell({ value, caption, isNarrow, isFlagged }: TableCellProps): ReactElement {
  return (
    <View className={getCellClasses(isNarrow)}>
      <View className="flex-row items-center gap-1">
        {isFlagged && <Icon name="flag" color="danger" size={13} />}
        <Text
          color={isFlagged ? 'danger' : 'foreground'}
          weight={isFlagged ? 'semibold' : 'regular'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {value}
        </Text>
      </View>
      {caption ? (
        <Text variant="caption" allowFontScaling={false} className="text-right">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
