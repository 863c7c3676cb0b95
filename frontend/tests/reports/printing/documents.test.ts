import { buildDashboardDocument } from '@/utils/documents/dashboardDocument';
import { buildGenderDocument } from '@/utils/documents/genderDocument';
import { markup } from '@/utils/documents/markup';
import { paginateSections } from '@/utils/documents/pagination';
import { buildTimetableDocument } from '@/utils/documents/timetableDocument';

import { buildSchool, NOW } from '../../support/accounts';
import { buildClassRates, buildDashboard, buildGenderRates, FEBRUARY } from '../../support/reports';
import { buildSlot } from '../../support/timetable';

const SHARED_DATA = { school: buildSchool(), updatedAt: Date.parse(NOW) };

/** The text of each table body's cells, by row. */
function readRows({ html }) {
  return html
    .split('<tr')
    .map((row) =>
      [...row.matchAll(/<td.*?<\/td>/gs)].map(([cell]) => cell.replace(/(<[^>]*>)+/g, ' ').trim()),
    )
    .filter((cells) => cells.length > 0);
}

function buildSection(name, blockHeights) {
  return {
    frameHeight: 10,
    blocks: blockHeights.map((height, index) => ({ height, content: markup`${index}` })),
    renderBlocks: (contents) => markup`${name}${contents}`,
  };
}

it('escapes values once, also in nested markup', () => {
  const items = ['<b>"&\'', 0, false, null].map((value) => markup`<i>${value}</i>`);

  expect(markup`${items}`.source).toBe('<i>&#60;b&#62;&#34;&#38;&#39;</i><i>0</i><i></i><i></i>');
});

it.each([
  ['fills a page exactly', [buildSection('A', [45, 45])], ['A01']],
  ['repeats the frame on each page', [buildSection('A', [45, 45, 45])], ['A01', 'A2']],
  [
    'keeps a frame with its first block',
    [buildSection('A', [70]), buildSection('B', [20])],
    ['A0', 'B0'],
  ],
  ['adds no empty page before a tall block', [buildSection('A', [200, 10])], ['A0', 'A1']],
])('pagination %s', (_description, sections, expectedPages) => {
  const pages = paginateSections(sections, 100);

  expect(pages.map((page) => markup`${page}`.source)).toEqual(expectedPages);
});

it.each([
  ['a flag beside a wide gap', {}, ['3e C 12 girls · 9 boys', '', '80.0%', '90.0%', '◆\u00a0−10']],
  [
    'n/a for a gender without pupils',
    { boys_count: 0, boys_rate: null, gender_gap: null, is_flagged: false },
    ['3e C 12 girls · 0 boys', '', '80.0%', 'n/a', '—'],
  ],
])('prints %s', (_description, overrides, expectedCells) => {
  const classes = [buildClassRates('3e C', overrides)];
  const analysis = { ...FEBRUARY, classes, overall_rates: buildGenderRates() };

  const rows = readRows(buildGenderDocument({ ...SHARED_DATA, period: 'month', analysis }));

  expect(rows).toEqual([expectedCells]);
});

it('omits the classes of another day from the dashboard', () => {
  const classDays = {
    date: '2027-02-24',
    items: [{ class_name: '6e A', attendance_rate: 90, absent_pupil_count: 3 }],
  };

  expect(
    readRows(buildDashboardDocument({ ...SHARED_DATA, dashboard: buildDashboard(), classDays })),
  ).toEqual([]);
});

it('continues a long lesson over the rows of shorter ones', () => {
  const slots = [
    buildSlot({ weekday: 1, start: '08:00', end: '10:00' }),
    buildSlot({ weekday: 2, start: '09:00', end: '10:00', room: '4' }),
  ];

  const rows = readRows(buildTimetableDocument({ ...SHARED_DATA, slots, owner: 'teacher' }));

  expect(rows.map((cells) => cells.slice(0, 3))).toEqual([
    ['08:00 09:00', '6e A Mathematics 08:00–10:00', ''],
    ['09:00 10:00', 'continued', '6e A Mathematics Room 4'],
  ]);
});
