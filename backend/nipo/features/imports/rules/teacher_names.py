"""Matching of teachers' names, whatever their case, accents, word order or title."""

import re
from collections import defaultdict
from collections.abc import Iterable
from typing import Generic, NamedTuple, TypeVar

from nipo.rules.names import build_sort_key

_TITLES = {
    **dict.fromkeys(["m", "mr", "monsieur"], "mr"),
    **dict.fromkeys(["mme", "mrs", "madame", "madam", "ms"], "mrs"),
    **dict.fromkeys(["mlle", "miss", "mademoiselle"], "miss"),
    "dr": "dr",
}

TeacherT = TypeVar("TeacherT")


class TeacherKey(NamedTuple):
    title: str | None
    words: tuple[str, ...]


def build_teacher_key(name: str) -> TeacherKey:
    words = re.findall(r"\w+", build_sort_key(name))
    title = _TITLES.get(words[0]) if len(words) > 1 else None
    return TeacherKey(title, tuple(sorted(words[1:] if title else words)))


def list_titled_namesakes(names: Iterable[str]) -> list[str]:
    """Return those of names that only "Mr" and a woman's title tell apart."""
    keys = {name: build_teacher_key(name) for name in dict.fromkeys(names)}
    male_words = {key.words for key in keys.values() if key.title == "mr"}
    female_words = {key.words for key in keys.values() if key.title in ("mrs", "miss")}
    shared_words = male_words & female_words
    return [name for name, key in keys.items() if key.title and key.words in shared_words]


class TeacherIndex(Generic[TeacherT]):
    def __init__(self, named_teachers: Iterable[tuple[str, TeacherT]] = ()) -> None:
        self._entries: dict[tuple[str, ...], list[tuple[str | None, TeacherT]]] = defaultdict(list)
        for name, teacher in named_teachers:
            self.add_teacher(name, teacher)

    def add_teacher(self, name: str, teacher: TeacherT) -> None:
        key = build_teacher_key(name)
        self._entries[key.words].append((key.title, teacher))

    def has_exact_match(self, name: str) -> bool:
        key = build_teacher_key(name)
        return any(title == key.title for title, _ in self._entries[key.words])

    def find_teachers(self, name: str) -> list[TeacherT]:
        """Prefer the same title. "M. Faye" can be "Faye", but never "Mme Faye"."""
        key = build_teacher_key(name)
        entries = self._entries[key.words]
        return [teacher for title, teacher in entries if title == key.title] or [
            teacher for title, teacher in entries if None in (title, key.title)
        ]
