from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

from tests.support.dates import LAST_WEEK, TODAY
from tests.support.factories import create_roll, create_term
from tests.support.pupils import reload_pupil


def test_rate_counts_a_late_arrival_as_attended_and_an_excused_absence_as_missed(slot, pupil):
    create_roll(slot, TODAY, late=[pupil])
    create_roll(slot, LAST_WEEK, excused=[pupil])

    assert reload_pupil(pupil).attendance_rate == Decimal("50.0")


def test_consecutive_absent_days_start_after_the_last_attended_day(slot, pupil):
    for week_count, absent in ((3, [pupil]), (2, []), (1, [pupil]), (0, [pupil])):
        create_roll(slot, TODAY - timedelta(weeks=week_count), absent=absent)

    assert reload_pupil(pupil).consecutive_absent_day_count == 2


def test_first_request_of_a_new_term_restarts_the_rate(admin_client, school, slot, pupil, clock):
    create_roll(slot, TODAY, absent=[pupil])
    create_term(school, date(2027, 4, 12), date(2027, 7, 3))
    clock.now = datetime(2027, 4, 12, 7, tzinfo=UTC)

    admin_client.get("/me")

    assert reload_pupil(pupil).attendance_rate is None
