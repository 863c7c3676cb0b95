import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Text, TINT_CLASSES, type Tone, Touchable } from '@/components/ui';
import { usePalette } from '@/hooks/useTheme';
import type { TimetableSlot } from '@/services/api/generated';
import { SMALL_PHONE_WIDTH } from '@/theme/tokens';
import {
  getCellFrame,
  type GridBlock,
  type GridCell,
  type GridScale,
} from '@/utils/domain/timetableGrid';
import { formatTimeRange, formatWeekday } from '@/utils/formatting/dates';
import { formatSubject } from '@/utils/formatting/rolls';
import { abbreviateLabel, abbreviateRoom } from '@/utils/formatting/timetableLabels';

/** Six columns leave no room for larger text; the lesson sheet scales fully. */
export const GRID_MAX_FONT_SCALE = 1.1;

const THREE_LINE_HEIGHT = 68;
const LINE_HEIGHT = 18;
const VERTICAL_PADDING = 12;
const MAX_LINE_LENGTH = 6;

function describeSlot(slot: TimetableSlot): string {
  const weekday = formatWeekday(slot.weekday, 'long');
  return [formatSubject(slot), slot.class_name, weekday, formatTimeRange(slot)].join(', ');
}

/** One line for each label. If they do not all fit, the last line counts the others. */
function fitLabels(labels: string[], height: number): string[] {
  const lineCount = Math.max(2, Math.floor((height - VERTICAL_PADDING) / LINE_HEIGHT));
  const lines = labels.map(abbreviateLabel);
  return lines.length > lineCount
    ? [...lines.slice(0, lineCount - 1), `+${lines.length - lineCount + 1}`]
    : lines;
}

interface CellLabelProps {
  text: string;
  tone: Tone;
  lineCount: number;
}

export function CellLabel({ text, tone, lineCount }: CellLabelProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Text
      variant="caption"
      weight={tone === 'muted' ? 'regular' : 'semibold'}
      color={tone}
      numberOfLines={lineCount}
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      className="text-center"
      style={width <= SMALL_PHONE_WIDTH && { fontSize: 10 }}
    >
      {text}
    </Text>
  );
}

interface LessonCellProps {
  block: GridBlock;
  labels: string[];
  tone: Tone;
  scale: GridScale;
  isInProgress: boolean;
  onPress: () => void;
}

export function LessonCell({
  block,
  labels,
  tone,
  scale,
  isInProgress,
  onPress,
}: LessonCellProps): ReactElement {
  const palette = usePalette();
  const frame = getCellFrame(block, scale);
  const [slot, ...otherSlots] = block.slots;
  const lines = fitLabels(labels, frame.height);
  const hasRoomLine =
    otherSlots.length === 0 &&
    (frame.height >= THREE_LINE_HEIGHT || lines.every(({ length }) => length <= MAX_LINE_LENGTH));

  return (
    <Touchable
      aria-label={block.slots.map(describeSlot).join('; ')}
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
        {lines.map((line, index) => (
          <CellLabel key={index} text={line} tone={tone} lineCount={lines.length > 1 ? 1 : 2} />
        ))}
        {slot.room && hasRoomLine ? (
          <CellLabel text={abbreviateRoom(slot.room)} tone="muted" lineCount={1} />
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
