import { buildPupilLink, parseLink } from '@/utils/domain/links';

const ID = '3f2b8c1e-5a47-4d09-9c6e-71b0d2a4e8f5';
const PUPIL_LINK = { name: 'PupilDetail', params: { pupilId: ID } };

it.each([
  [buildPupilLink(ID), PUPIL_LINK],
  [`nipo://pupils/${ID.toUpperCase()}/?source=sms#top`, PUPIL_LINK],
  [`nipo://pupils/${ID}.`, PUPIL_LINK],
  [`exp://localhost:8081/--/pupils/${ID}`, PUPIL_LINK],
  [`nipo://alerts/${ID}`, { name: 'AlertDetail', params: { alertId: ID } }],
  [`nipo://rolls/${ID}`, { name: 'TakeRoll', params: { slotId: ID } }],
  [
    `nipo://rolls/${ID}/2027-02-25`,
    { name: 'TakeRoll', params: { slotId: ID, date: '2027-02-25' } },
  ],
  ['nipo://invites/k7m4xr', { name: 'JoinSchool', params: { code: 'K7M4XR' } }],
  [
    'nipo://invites/K7M4XR?server=https%3A%2F%2Fexample.org%2Fnipo',
    { name: 'JoinSchool', params: { code: 'K7M4XR' }, serverUrl: 'https://example.org/nipo' },
  ],
])('parses %s', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});

it.each([
  'nipo://pupils',
  'nipo://pupils/%E0%A4%A',
  `nipo://alerts/${ID.slice(0, -1)}`,
  `nipo://rolls/${ID}/2027-02-30`,
  `nipo://rolls/${ID}/yesterday`,
  'nipo://invites/K7M4X',
  'nipo://invites/K7M4XR?server=',
  'nipo://invites/K7M4XR?server=https://school.example.org@example.com',
])('reports %s as malformed', (url) => {
  expect(parseLink(url)).toBe('malformed');
});

it.each(['nipo://', 'nipo://pupils-list', 'exp://localhost:8081'])('ignores %s', (url) => {
  expect(parseLink(url)).toBeNull();
});
