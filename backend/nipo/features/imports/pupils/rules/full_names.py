"""Splitting of a full name into a last and a first name."""

from enum import StrEnum, auto
from typing import NamedTuple

from nipo.rules.names import build_sort_key


class NameOrder(StrEnum):
    LAST_NAME_FIRST = auto()
    FIRST_NAME_FIRST = auto()


class SplitName(NamedTuple):
    last_name: str
    first_name: str


def split_marked_name(full_name: str) -> SplitName | None:
    """Split at a comma or by upper-case words. Return None when full_name has neither mark."""
    last_name, comma, first_name = full_name.partition(",")
    if comma:
        return SplitName(last_name.strip(), first_name.strip())
    last_words = [word for word in full_name.split() if _is_upper_case_name(word)]
    first_words = [word for word in full_name.split() if not _is_upper_case_name(word)]
    if last_words and not full_name.isupper():
        return SplitName(" ".join(last_words), " ".join(first_words))
    return None


def split_name_by_order(full_name: str, name_order: NameOrder) -> SplitName:
    """The last name is one word, and middle names stay with the first name."""
    if name_order is NameOrder.LAST_NAME_FIRST:
        last_name, _, first_name = full_name.partition(" ")
    else:
        first_name, _, last_name = full_name.rpartition(" ")
    return SplitName(last_name, first_name)


def propose_name_order(header: str) -> NameOrder:
    starts_with_first_name = build_sort_key(header).startswith(("prenom", "first", "given"))
    return NameOrder.FIRST_NAME_FIRST if starts_with_first_name else NameOrder.LAST_NAME_FIRST


def _is_upper_case_name(word: str) -> bool:
    """An initial is in upper case whichever name it stands for."""
    return word.isupper() and len(word) > 1 and "." not in word
