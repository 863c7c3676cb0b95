"""The weekdays that a timetable's day names stand for."""

import re
from collections.abc import Collection

from babel.dates import get_day_names

from nipo.errors import InvalidInputError
from nipo.rules.names import build_sort_key

_SCHOOL_DAY_COUNT = 6
_ARABIC_ARTICLE = "ال"
# A later language takes a shared prefix.
_LANGUAGES = ("sw", "pt", "ar", "fr", "en")
_AFTERNOON = re.compile(r"مساء|زوال|soir|apres|afternoon|\b(pm|s)$")
_NAMED_WEEK = re.compile(r"\b(?:week|semaine) ?(\w)\b")


def _list_words(text: str) -> list[str]:
    words = re.findall(r"[^\W\d]+", build_sort_key(text))
    return [word.removeprefix(_ARABIC_ARTICLE) for word in words]


_WEEKDAYS_BY_PREFIX = {
    word[:length]: index + 1
    for language in _LANGUAGES
    for index, name in get_day_names(locale=language).items()
    for word in _list_words(name)[:1]
    for length in range(3, len(word) + 1)
    if index < _SCHOOL_DAY_COUNT
}


def propose_weekdays(days: Collection[str]) -> dict[str, int | None]:
    """Read each day's name, else its number. Raise for a rotation that is longer than a week."""
    named_weekdays = {day: _find_named_weekday(day) for day in days}
    day_numbers = {
        day: int(match[0])
        for day in days
        if not named_weekdays[day] and (match := re.search("[0-9]+", day))
    }
    week_names = {name for day in days for name in _NAMED_WEEK.findall(build_sort_key(day))}
    if len(set(day_numbers.values())) > _SCHOOL_DAY_COUNT or len(week_names) > 1:
        raise InvalidInputError(
            "timetable_not_weekly",
            "file has a rotation longer than one week, and the timetable is weekly; "
            "use the daily register (roll_mode=daily) instead",
            field="file",
        )
    return named_weekdays | {
        day: number for day, number in day_numbers.items() if 1 <= number <= _SCHOOL_DAY_COUNT
    }


def is_afternoon(day: str) -> bool:
    """FET timetables can have a "day" for each morning and each afternoon."""
    return _AFTERNOON.search(build_sort_key(day)) is not None


def _find_named_weekday(day: str) -> int | None:
    return next(filter(None, map(_WEEKDAYS_BY_PREFIX.get, _list_words(day))), None)
