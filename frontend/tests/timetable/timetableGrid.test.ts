import { getCellFrame, getGridScale, listFreeCells } from '@/utils/domain/timetableGrid';
import { formatTimeRange } from '@/utils/formatting/dates';
import { abbreviateLabel, abbreviateRoom } from '@/utils/formatting/timetableLabels';

function buildCell(weekday, timeRange) {
  const [start, end] = timeRange.split('–');
  return { weekday, start, end };
}

it('extends the grid to whole hours around early and late lessons', () => {
  const slots = [buildCell(1, '07:30–08:30'), buildCell(2, '17:00–18:10')];

  expect(getGridScale(slots)).toMatchObject({ startHour: 7, endHour: 19 });
});

it('keeps a 40-minute lesson tall enough to tap', () => {
  const slot = buildCell(1, '08:00–08:40');

  expect(getCellFrame(slot, getGridScale([slot])).height).toBeGreaterThanOrEqual(48);
});

it('offers another day’s lesson times as free cells, without the break', () => {
  const slots = [buildCell(1, '08:00–10:00'), buildCell(1, '10:15–10:55')];

  const timeRanges = listFreeCells(slots, 2).map(formatTimeRange);

  expect(timeRanges.slice(0, 3)).toEqual(['08:00–10:00', '10:15–10:55', '10:55–11:35']);
});

it('ends a free cell at the day’s next lesson', () => {
  const slots = [buildCell(1, '08:00–10:00'), buildCell(2, '09:00–17:00')];

  expect(listFreeCells(slots, 2).map(formatTimeRange)).toEqual(['08:00–09:00']);
});

it('ends the last free cell before midnight', () => {
  expect(listFreeCells([buildCell(1, '22:00–23:10')], 1).at(-1).end).toBe('23:59');
});

it.each([
  ['Mathématiques', 'Math.'],
  ['Histoire-Géo', 'Hist. Géo'],
  ['Sciences de la vie et de la Terre', 'SVT'],
  ['6e A', '6e A'],
])('abbreviates the label %s as %s', (label, expectedLabel) => {
  expect(abbreviateLabel(label)).toBe(expectedLabel);
});

it.each([
  ['Room 4', 'R4'],
  ['Lab 2', 'Lab 2'],
  ['Terrain', 'Terr.'],
])('abbreviates the room %s as %s', (room, expectedLabel) => {
  expect(abbreviateRoom(room)).toBe(expectedLabel);
});
