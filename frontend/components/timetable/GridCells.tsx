import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, TINT_CLASSES, type Tone, Touchable } from '@/components/ui';
import { usePalette } from '@/hooks/useTheme';
import type { TimetableSlot } from '@/services/api/generated';
import { getCellFrame, type GridCell, type GridScale } from '@/utils/domain/timetableGrid';
import { formatTimeRange, formatWeekday } from '@/utils/formatting/dates';
import { abbreviateLabel, abbreviateRoom } from '@/utils/formatting/timetableLabels';

/** Six columns leave no room for larger text; the lesson sheet scales fully. */
export const GRID_MAX_FONT_SCALE = 1.1;

const THREE_LINE_HEIGHT = 68;
const MAX_LINE_LENGTH = 6;

interface LessonCellProps {
  slot: TimetableSlot;
  label: string;
  tone: Tone;
  scale: GridScale;
  isInProgress: boolean;
  onPress: () => void;
}

export function LessonCell({
  slot,
  label,
  tone,
  scale,
  isInProgress,
  onPress,
}: LessonCellProps): ReactElement {
  const palette = usePalette();
  const frame = getCellFrame(slot, scale);
  const shortLabel = abbreviateLabel(label);
  const hasRoomLine = frame.height >= THREE_LINE_HEIGHT || shortLabel.length <= MAX_LINE_LENGTH;
  const description = [
    slot.subject,
    slot.class_name,
    formatWeekday(slot.weekday, 'long'),
    formatTimeRange(slot),
  ];

  return (
    <Touchable
      aria-label={description.join(', ')}
      className="absolute inset-x-0 p-0.5"
      style={frame}
      onPress={onPress}
    >
      <View className={clsx('flex-1 overflow-hidden rounded-[12px] pt-2', TINT_CLASSES[tone])}>
        {isInProgress && (
          <View
            className="absolute inset-0 rounded-[12px] border-2"
            style={{ borderColor: palette[tone] }}
          />
        )}
        <Text
          variant="caption"
          weight="semibold"
          color={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          className="text-center"
        >
          {shortLabel}
        </Text>
        {slot.room && hasRoomLine ? (
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            className="text-center"
          >
            {abbreviateRoom(slot.room)}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

interface FreeCellProps {
  cell: GridCell;
  scale: GridScale;
  onPress: () => void;
}

export function FreeCell({ cell, scale, onPress }: FreeCellProps): ReactElement {
  const { t } = useTranslation();
  const weekday = formatWeekday(cell.weekday, 'long');
  return (
    <Touchable
      aria-label={t('timetable.addLessonAt', { weekday, time: formatTimeRange(cell) })}
      className="absolute inset-x-0 items-center justify-center"
      style={getCellFrame(cell, scale)}
      onPress={onPress}
    >
      <View className="opacity-60">
        <Icon name="add" color="muted" size={16} />
      </View>
    </Touchable>
  );
}
