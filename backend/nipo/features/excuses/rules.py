"""The dates that an excuse may cover."""

from nipo.errors import InvalidInputError
from nipo.rules.periods import DateRange

MAX_EXCUSE_NOTE_LENGTH = 300
MAX_EXCUSE_DAY_COUNT = 366


def validate_excuse_dates(dates: DateRange, slot_weekday: int | None) -> None:
    """slot_weekday is None for an excuse that covers every lesson in dates."""
    if dates.day_count < 1:
        message = f"end_date={dates.end_date} is before start_date={dates.start_date}"
        raise InvalidInputError("excuse_dates_reversed", message, field="end_date")
    if dates.day_count > MAX_EXCUSE_DAY_COUNT:
        raise InvalidInputError(
            "excuse_range_too_long",
            f"the range has {dates.day_count} days; the maximum is {MAX_EXCUSE_DAY_COUNT}",
            field="end_date",
            details={"max_day_count": MAX_EXCUSE_DAY_COUNT},
        )
    if slot_weekday and (slot_weekday - dates.start_date.isoweekday()) % 7 >= dates.day_count:
        message = f"no date from {dates.start_date} to {dates.end_date} has weekday={slot_weekday}"
        raise InvalidInputError("excuse_lesson_not_in_range", message, field="slot_id")
