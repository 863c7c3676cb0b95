import { usePreferencesStore } from '@/stores/preferencesStore';
import { buildCallListDocument } from '@/utils/documents/callListDocument';
import { buildComparisonDocument } from '@/utils/documents/comparisonDocument';
import { buildGenderDocument } from '@/utils/documents/genderDocument';
import { markup } from '@/utils/documents/markup';
import { buildMonthlyRegisterDocument } from '@/utils/documents/monthlyRegisterDocument';
import { paginateSections } from '@/utils/documents/pagination';
import { buildTimetableDocument } from '@/utils/documents/timetableDocument';

import { buildSchool, NOW } from '../../support/accounts';
import { buildPriorityItem } from '../../support/cases';
import {
  buildClassRates,
  buildGenderRates,
  buildSchoolSummary,
  FEBRUARY,
} from '../../support/reports';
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

it('prints n/a for the boys of a girls-only school in the comparison', () => {
  const items = [buildSchoolSummary('A', { boys_count: 0, boys_rate: null })];
  const comparison = { ...FEBRUARY, items, overall_rates: buildGenderRates(), at_risk_count: 0 };

  const [cells] = readRows(
    buildComparisonDocument({ ...SHARED_DATA, comparison, period: 'term', order: 'name' }),
  );

  expect(cells.slice(3, 5)).toEqual(['80.0%', 'n/a']);
});

function readRegisterRow(overrides) {
  const pupil = {
    first_name: 'Awa',
    last_name: 'Ba',
    attendance_rate: 25,
    day_statuses: ['excused', 'excused'],
    partly_excused_dates: [],
    exit_date: null,
    ...overrides,
  };
  const register = {
    ...FEBRUARY,
    attendance_rate: 25,
    roll_dates: ['2027-02-01', '2027-02-02'],
    pupils: [pupil],
  };
  return readRows(buildMonthlyRegisterDocument({ ...SHARED_DATA, className: '6e A', register }))[0];
}

it('marks a partly excused day differently from a whole one in the register', () => {
  const cells = readRegisterRow({ partly_excused_dates: ['2027-02-01'] });

  expect(cells.slice(3, 5)).toEqual(['½E', 'E']);
});

it('marks the name and the later days of a leaver in the register', () => {
  const cells = readRegisterRow({ exit_date: '2027-02-03', has_left_school: true });

  expect(cells[1]).toMatch(/^BA Awa Off the roll from 3\sFeb$/);
  expect(cells.slice(4, 6)).toEqual(['E', '×']);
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

it.each(['en', 'fr'])(
  'fits 16 pupils with three reasons on one call list page in %s',
  (language) => {
    usePreferencesStore.setState({ language });
    const reasons = [
      { code: 'missed_days', day_count: 5.4 },
      { code: 'low_window_rate', rate: 42.5, window_days: 14 },
      { code: 'rate_drop', points: 39 },
    ];
    const items = Array(16).fill(buildPriorityItem({ reasons }));

    const { html } = buildCallListDocument({ ...SHARED_DATA, items, today: '2027-02-25' });

    expect(html.match(/class="page"/g)).toHaveLength(1);
  },
);
