from datetime import date, timedelta

import pytest

from nipo.errors import InvalidInputError
from nipo.features.excuses.rules import validate_excuse_dates
from nipo.rules.periods import DateRange

THURSDAY = date(2027, 2, 25)


def get_error_code(day_count, slot_weekday):
    dates = DateRange(THURSDAY, THURSDAY + timedelta(days=day_count - 1))
    try:
        validate_excuse_dates(dates, slot_weekday)
    except InvalidInputError as error:
        return error.code
    return None


@pytest.mark.parametrize(
    ("day_count", "slot_weekday", "expected_code"),
    [
        (0, None, "excuse_dates_reversed"),
        (1, None, None),
        (366, None, None),
        (367, None, "excuse_range_too_long"),
        (1, 4, None),
        (4, 1, "excuse_lesson_not_in_range"),
        (5, 1, None),
    ],
)
def test_validate_excuse_dates_for_a_range_that_starts_on_thursday(
    day_count, slot_weekday, expected_code
):
    assert get_error_code(day_count, slot_weekday) == expected_code
