"""The demo's holidays and follow-up dates."""

from datetime import date, timedelta

from nipo.database.session import insert_entity
from nipo.integrations.clock import get_today
from nipo.models import SchoolClosure
from nipo.rules.periods import ONE_DAY, DateRange
from nipo_dev.demo.school_generator import TIMEZONE, GeneratedSchool

# The name, the month and day of the start, and the number of days.
_ANNUAL_HOLIDAYS = (
    ("Fête de l’Indépendance", 4, 4, 1),
    ("Fête du Travail", 5, 1, 1),
    ("Toussaint", 11, 1, 1),
    ("Vacances de Noël", 12, 24, 10),
)


def insert_holidays(generated: GeneratedSchool) -> None:
    """Omit a holiday that contains today, which would leave every Home empty."""
    school = generated.school
    for year in range(school.term_start.year - 1, school.term_end.year + 1):
        for name, month, day, day_count in _ANNUAL_HOLIDAYS:
            start_date = date(year, month, day)
            end_date = start_date + timedelta(days=day_count - 1)
            dates = DateRange(start_date, end_date)
            is_in_term = start_date <= school.term_end and end_date >= school.term_start
            if is_in_term and get_today(school.timezone) not in dates:
                generated.closures.append(dates)
                insert_entity(
                    SchoolClosure(
                        school_id=school.id, name=name, start_date=start_date, end_date=end_date
                    )
                )


def get_follow_up_date(day_count: int) -> date:
    """Return the date that is day_count days from today, or the Monday after a Sunday."""
    day = get_today(TIMEZONE) + timedelta(days=day_count)
    return day + ONE_DAY if day.isoweekday() == 7 else day
