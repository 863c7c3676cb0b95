"""The class and group that each of a file's student sets stands for."""

import re
from collections.abc import Container, Iterable, Mapping
from typing import NamedTuple

from nipo.features.imports.rules.class_names import build_class_key, extract_level
from nipo.rules.grouping import group_by_key
from nipo.rules.names import build_sort_key

_SET_SEPARATOR = re.compile(r"[+,&]| et | and ", re.IGNORECASE)
_GROUP_SEPARATOR = re.compile(r"[-_/( ]+")


class StudentSet(NamedTuple):
    name: str
    # None leaves the set's lessons out.
    class_name: str | None
    group_name: str | None


def split_set_names(text: str, class_keys: Container[str]) -> list[str]:
    names = [text] if build_class_key(text) in class_keys else _SET_SEPARATOR.split(text)
    return list(filter(None, map(str.strip, names)))


def map_student_sets(
    names: Iterable[str], class_names_by_key: Mapping[str, str], selected_sets: Iterable[StudentSet]
) -> dict[str, list[StudentSet]]:
    """Return the classes of each name, by its sort key. selected_sets replaces the proposals."""
    names_by_key: dict[str, str] = {}
    for name in names:
        names_by_key.setdefault(build_sort_key(name), name)
    selections = group_by_key((build_sort_key(item.name), item) for item in selected_sets)

    proposals = _propose_sets(list(names_by_key.values()), class_names_by_key)
    return {key: selections[key] or [proposals[name]] for key, name in names_by_key.items()}


def _propose_sets(names: list[str], class_names_by_key: Mapping[str, str]) -> dict[str, StudentSet]:
    """Read "8c Acc" as a group when "8c" is a class or a set, or "Acc" is another's group."""
    known_names = {build_class_key(name): name for name in reversed(names)} | {**class_names_by_key}
    splits_by_name = {
        name: _list_splits(name)
        for name in names
        if build_class_key(name) not in class_names_by_key
    }
    group_suffixes = {
        name.removeprefix(prefix)
        for name, splits in splits_by_name.items()
        for prefix, _ in splits
        if build_class_key(prefix) in known_names
    }

    proposals = {}
    for name in names:
        splits = splits_by_name.get(name, [])
        candidates: list[tuple[str, str | None]] = [
            *(split for split in splits if build_class_key(split[0]) in known_names),
            *(
                (prefix, group_name)
                for prefix, group_name in splits
                if name.removeprefix(prefix) in group_suffixes and prefix != extract_level(name)
            ),
            (name, None),
        ]
        class_name, group_name = candidates[0]
        class_name = known_names.get(build_class_key(class_name), class_name)
        proposals[name] = StudentSet(name, class_name, group_name)
    return proposals


def _list_splits(name: str) -> list[tuple[str, str]]:
    """Return each division of name into a class and a group, the longest class first."""
    separators = reversed(list(_GROUP_SEPARATOR.finditer(name)))
    splits = [(name[: match.start()], name[match.end() :].rstrip(")")) for match in separators]
    return [split for split in splits if all(split)]
