import { useSessionStore } from '@/stores/sessionStore';
import { getLocalDateTime } from '@/utils/domain/dates';

import { buildAccount, buildSchool, NOW } from '../support/accounts';

function receiveUtcOffset(timezone, minutes) {
  const account = buildAccount('teacher', buildSchool({ timezone }));
  account.memberships[0].utc_offset = { minutes, instant: NOW };
  useSessionStore.setState({ account });
}

it.each([
  ['does not know', 'Africa/Unknown'],
  ['has outdated rules for', 'Africa/Dakar'],
])('uses the server’s offset for a zone that the phone %s', (_description, timeZone) => {
  receiveUtcOffset(timeZone, 120);

  expect(getLocalDateTime('2027-02-25T22:30:00Z', timeZone)).toEqual({
    date: '2027-02-26',
    time: '00:30',
  });
});

it('follows daylight saving time when the phone agrees with the server', () => {
  receiveUtcOffset('Africa/Cairo', 120);

  expect(getLocalDateTime('2027-06-01T06:00:00Z', 'Africa/Cairo').time).toBe('09:00');
});
