"""The dates on which a slot has a lesson."""

from datetime import date, datetime, time, timedelta

from nipo.errors import InvalidInputError
from nipo.rules.periods import DateRange


def validate_roll_date(
    roll_date: date, *, today: date, weekday: int, slot_dates: DateRange, closure_name: str | None
) -> None:
    """closure_name is the name of the closure that holds roll_date, if there is one."""
    if roll_date > today:
        message = f"date={roll_date} is after today={today}"
        raise InvalidInputError("roll_date_future", message, field="date")
    if roll_date.isoweekday() != weekday:
        message = f"date={roll_date} is not on the slot's weekday={weekday}"
        raise InvalidInputError("roll_weekday_mismatch", message, field="date")
    if roll_date not in slot_dates:
        message = f"date={roll_date} is outside the slot's valid_from and valid_until"
        raise InvalidInputError("roll_slot_inactive", message, field="date")
    if closure_name is not None:
        message = f"date={roll_date} is in a school closure"
        raise InvalidInputError(
            "roll_date_closed", message, field="date", details={"closure_name": closure_name}
        )


def has_started_lesson(weekday: int, start: time, *, since: date, local_now: datetime) -> bool:
    """Return whether a weekly lesson has started at least once on or after the date `since`."""
    first_date = since + timedelta(days=(weekday - since.isoweekday()) % 7)
    return (first_date, start) <= (local_now.date(), local_now.time())
