"""Pupil ages."""

from datetime import date

MIN_PUPIL_AGE = 9
MAX_PUPIL_AGE = 25


def calculate_age(birth_date: date, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - is_before_birthday


def build_approximate_birth_date(year: int) -> date:
    """Return the date that stands for a birth of which only the year is known."""
    return date(year, 7, 1)


def is_pupil_age(birth_date: date, today: date) -> bool:
    return MIN_PUPIL_AGE <= calculate_age(birth_date, today) <= MAX_PUPIL_AGE
