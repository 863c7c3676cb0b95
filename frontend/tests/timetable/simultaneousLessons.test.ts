import { buildTimetableDocument } from '@/utils/documents/timetableDocument';
import { listFreeCells } from '@/utils/domain/timetableGrid';
import { formatWeeklyHours } from '@/utils/formatting/timetableLabels';

import { buildSchool } from '../support/accounts';
import { buildGroupSlot } from '../support/timetable';

const SLOTS = [buildGroupSlot('Spanish'), buildGroupSlot('German', { end: '12:00' })];

it('counts simultaneous lessons once in the weekly hours', () => {
  expect(formatWeeklyHours(SLOTS)).toBe('2 hours a week');
});

it('offers no free cell under the longer of two simultaneous lessons', () => {
  expect(listFreeCells(SLOTS, 4).map(({ start }) => start)).not.toContain('11:00');
});

it('prints each simultaneous lesson', () => {
  const data = { school: buildSchool(), slots: SLOTS, owner: 'class', updatedAt: 0 };

  expect(buildTimetableDocument(data).html).toMatch(/Spanish.*German/s);
});
