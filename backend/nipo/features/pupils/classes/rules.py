"""The order of class names."""

import re

from nipo.rules.names import build_sort_key

# French levels count down: 6e is the seventh year of school, and Terminale the thirteenth.
# A lone capital E is a stream, as in "2E".
_FRENCH_LEVEL = re.compile(r"^(?:([1-6])(?:e|(?i:[eè]me|n?de|[eè]?re))|(?i:tle|terminale))\b")
_FINAL_GRADE = 13


def build_class_sort_key(name: str) -> str:
    """Return a key that puts the youngest first: 6e before 3e, "Form 2" before "Form 10"."""
    graded_name = _FRENCH_LEVEL.sub(lambda level: str(_FINAL_GRADE - int(level[1] or 0)), name)
    return re.sub(r"\d+", lambda number: number[0].zfill(6), build_sort_key(graded_name))
