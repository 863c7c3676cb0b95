/** The geometry of the week grid. Times are `HH:mm`; offsets are minutes after midnight. */

import type { TimetableSlot } from '@/services/api/generated';

export type GridCell = Pick<TimetableSlot, 'weekday' | 'start' | 'end'>;

export interface GridBlock<Slot = TimetableSlot> extends GridCell {
  slots: [Slot, ...Slot[]];
}

export interface GridScale {
  startHour: number;
  endHour: number;
  hourHeight: number;
}

export const MINUTES_PER_HOUR = 60;
const LAST_MINUTE_OF_DAY = 24 * MINUTES_PER_HOUR - 1;
const MIN_CELL_MINUTES = 30;
const UNIT_CELL_HEIGHT = 60;
const DEFAULT_START_HOUR = 8;
const DEFAULT_END_HOUR = 17;

export function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Clamps offset to 23:59. */
export function formatMinutes(offset: number): string {
  const minutes = Math.min(offset, LAST_MINUTE_OF_DAY);
  const parts = [Math.floor(minutes / MINUTES_PER_HOUR), minutes % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function getDurationMinutes({ start, end }: Omit<GridCell, 'weekday'>): number {
  return parseMinutes(end) - parseMinutes(start);
}

/** Merges the slots that overlap, those of groups and of combined classes, into one block each. */
export function listGridBlocks<Slot extends GridCell>(slots: Slot[]): GridBlock<Slot>[] {
  const sortedSlots = [...slots].sort(
    (first, second) => first.weekday - second.weekday || first.start.localeCompare(second.start),
  );
  const blocks: GridBlock<Slot>[] = [];
  for (const slot of sortedSlots) {
    const { weekday, start, end } = slot;
    const block = blocks.at(-1);
    if (block?.weekday === weekday && start < block.end) {
      block.slots.push(slot);
      if (end > block.end) block.end = end;
    } else {
      blocks.push({ weekday, start, end, slots: [slot] });
    }
  }
  return blocks;
}

/** Simultaneous lessons count once. */
export function sumMinutes(cells: GridCell[]): number {
  return listGridBlocks(cells).reduce((total, cell) => total + getDurationMinutes(cell), 0);
}

/** The shortest lesson's duration, clamped between half an hour and an hour. */
function getUnitCellMinutes(slots: GridCell[]): number {
  return Math.max(MIN_CELL_MINUTES, Math.min(MINUTES_PER_HOUR, ...slots.map(getDurationMinutes)));
}

/** A scale that holds every slot and keeps short lessons tall enough to tap. */
export function getGridScale(slots: GridCell[]): GridScale {
  const startHours = slots.map(({ start }) => parseMinutes(start) / MINUTES_PER_HOUR);
  const endHours = slots.map(({ end }) => parseMinutes(end) / MINUTES_PER_HOUR);
  return {
    startHour: Math.floor(Math.min(DEFAULT_START_HOUR, ...startHours)),
    endHour: Math.ceil(Math.max(DEFAULT_END_HOUR, ...endHours)),
    hourHeight: (UNIT_CELL_HEIGHT * MINUTES_PER_HOUR) / getUnitCellMinutes(slots),
  };
}

export function getCellFrame(cell: GridCell, scale: GridScale): { top: number; height: number } {
  return {
    top: (parseMinutes(cell.start) / MINUTES_PER_HOUR - scale.startHour) * scale.hourHeight,
    height: (getDurationMinutes(cell) / MINUTES_PER_HOUR) * scale.hourHeight,
  };
}

/** Splits the weekday's free time into cells that follow the lesson times of the other days. */
export function listFreeCells(slots: GridCell[], weekday: number): GridCell[] {
  const { startHour, endHour } = getGridScale(slots);
  const gridEnd = endHour * MINUTES_PER_HOUR;
  const unitCellMinutes = getUnitCellMinutes(slots);
  const lessons = listGridBlocks(slots).map((slot) => ({
    isOnWeekday: slot.weekday === weekday,
    start: parseMinutes(slot.start),
    end: parseMinutes(slot.end),
  }));

  function getFreeCellEnd(offset: number): number {
    const matchingEnds = lessons.filter(({ start }) => start === offset).map(({ end }) => end);
    const nextStarts = lessons
      .filter(
        ({ start, isOnWeekday }) => start > offset && (isOnWeekday || matchingEnds.length === 0),
      )
      .map(({ start }) => start);
    const ends = matchingEnds.length > 0 ? matchingEnds : [offset + unitCellMinutes];
    return Math.min(gridEnd, ...ends, ...nextStarts);
  }

  const cells: GridCell[] = [];
  let offset = startHour * MINUTES_PER_HOUR;
  while (offset < gridEnd) {
    const lesson = lessons.find(({ isOnWeekday, start }) => isOnWeekday && start === offset);
    const end = lesson?.end ?? getFreeCellEnd(offset);
    if (!lesson && end - offset >= MIN_CELL_MINUTES) {
      cells.push({ weekday, start: formatMinutes(offset), end: formatMinutes(end) });
    }
    offset = end;
  }
  return cells;
}
