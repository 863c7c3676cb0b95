"""Recognition of the columns of an imported file by their French or English headers."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto

from nipo.rules.names import build_sort_key


class ImportField(StrEnum):
    CLASS_NAME = auto()
    FULL_NAME = auto()
    LAST_NAME = auto()
    FIRST_NAME = auto()
    GENDER = auto()
    BIRTH_DATE = auto()
    PARENT_PHONE = auto()
    REGISTRATION_NUMBER = auto()
    PHONE = auto()
    GROUP_NAME = auto()
    DAY = auto()
    HOUR = auto()
    SUBJECT = auto()
    TEACHER_NAME = auto()
    ROOM = auto()
    ACTIVITY_ID = auto()


ColumnIndexes = dict[ImportField, list[int]]


@dataclass(frozen=True)
class ColumnRule:
    """Each pattern is matched against a whole header, as _normalize_header returns it."""

    # In order of preference.
    patterns: Sequence[str]
    # Further columns, whose texts are appended with separator.
    takes_every_match: bool = False
    extra_pattern: str | None = None
    separator: str = " "
    is_required: bool = False


Layout = Mapping[ImportField, ColumnRule]

_PARENT_WORD = re.compile(
    r"parent|guardian|tut(eur|rice)|mother|father|[pm]ere|papa|maman|responsable|\bkin"
)
_PUPIL_WORD = re.compile(
    r"\b(l?(eleve|apprenant|enfant|etudiant)|child|pupil|student|learner)(s\b)?"
)
_IGNORED_TEXT = re.compile(r"\(.*?\)|\b(de|du|des|la|of|the|et|and)\b")

_PHONE_WORDS = "phone|mobile|portable|cellulaire|whatsapp"
PHONE_PATTERN = (
    rf"(?!nom|\w*(name|mail|adresse|address))\w*({_PHONE_WORDS}|contact)\w*"
    r"|(n|no|num|numero)?(tel|cell|gsm)\w*"
)
CLASS_PATTERN = "(nom)?class(es?)?(name)?"
TEACHER_PATTERN = "teachers?|l?enseignante?s?|prof(esseur)?s?"
_FULL_NAME_PATTERN = (
    "fullnames?|displayname|nomcomplet|noms?(postnoms?)?prenoms?|prenoms?noms?"
    "|(sur|last)name(first|given|other)?names?|(first|given)(names?)?(sur|last)name"
)


def build_name_rules(owner_pattern: str) -> Layout:
    """owner_pattern matches the words that can stand before or after a name's header."""

    def add_owner(*patterns: str) -> list[str]:
        return [f"({owner_pattern})?({pattern})({owner_pattern})?" for pattern in patterns]

    post_name, middle_name = add_owner("postnoms?", "(middle|second|other)names?|autres?prenoms?")
    return {
        ImportField.FULL_NAME: ColumnRule(
            [*add_owner(_FULL_NAME_PATTERN, "noms?|names?"), owner_pattern]
        ),
        ImportField.LAST_NAME: ColumnRule(
            add_owner("(last|sur|family)names?|noms?famille|patronyme", "noms?(postnoms?)?|names?"),
            extra_pattern=post_name,
            is_required=True,
        ),
        ImportField.FIRST_NAME: ColumnRule(
            add_owner("(first|given|fore|christian)names?|prenoms?", "othernames?", "names?"),
            extra_pattern=middle_name,
            is_required=True,
        ),
    }


def find_column_indexes(
    layout: Layout, headers: Sequence[str], selected_headers: Mapping[ImportField, Sequence[str]]
) -> ColumnIndexes:
    """Return the columns of each field that has any.

    selected_headers replaces a field's recognized columns, unless headers has none of them.
    """
    normalized_headers = list(map(_normalize_header, headers))
    indexes_by_key = {build_sort_key(header): index for index, header in enumerate(headers)}
    column_indexes = {}
    for field, rule in layout.items():
        keys = map(build_sort_key, selected_headers.get(field, []))
        indexes = [indexes_by_key[key] for key in keys if key in indexes_by_key]
        if not indexes and selected_headers.get(field) != []:
            indexes = _match_rule(rule, normalized_headers)
        if indexes:
            column_indexes[field] = indexes
    return _remove_redundant_names(column_indexes)


def list_missing_fields(layout: Layout, column_indexes: ColumnIndexes) -> list[ImportField]:
    fields = set(column_indexes)
    if ImportField.FULL_NAME in fields:
        fields |= {ImportField.LAST_NAME, ImportField.FIRST_NAME}
    return [field for field, rule in layout.items() if rule.is_required and field not in fields]


def _match_rule(rule: ColumnRule, headers: Sequence[str]) -> list[int]:
    def find_matches(pattern: str) -> list[int]:
        return [index for index, header in enumerate(headers) if re.fullmatch(pattern, header)]

    for pattern in rule.patterns:
        if indexes := find_matches(pattern):
            if rule.takes_every_match:
                return indexes
            extra_indexes = find_matches(rule.extra_pattern) if rule.extra_pattern else []
            return list(dict.fromkeys([indexes[0], *extra_indexes]))
    return []


def _remove_redundant_names(column_indexes: ColumnIndexes) -> ColumnIndexes:
    """Keep separate last and first name columns if there are both, else the full name."""
    last_name = column_indexes.get(ImportField.LAST_NAME)
    first_name = column_indexes.get(ImportField.FIRST_NAME)
    if last_name and first_name and last_name[0] != first_name[0]:
        redundant_fields = {ImportField.FULL_NAME}
    elif ImportField.FULL_NAME in column_indexes:
        redundant_fields = {ImportField.LAST_NAME, ImportField.FIRST_NAME}
    else:
        redundant_fields = {ImportField.FIRST_NAME} if last_name else set()
    return {
        field: indexes for field, indexes in column_indexes.items() if field not in redundant_fields
    }


def _normalize_header(header: str) -> str:
    """Return the header's letters, after "parent:" or "pupil:" if it names whose value it is."""
    words = build_sort_key(header.replace("_", " "))
    letters = re.sub("[^a-z]", "", _PUPIL_WORD.sub("", _IGNORED_TEXT.sub("", words)))
    if _PARENT_WORD.search(words):
        return f"parent:{letters}"
    return f"pupil:{letters}" if _PUPIL_WORD.search(words) else letters
