"""Matching of imported rows with the school's pupils and with earlier rows."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date
from difflib import SequenceMatcher
from typing import NamedTuple
from uuid import UUID

from nipo.features.imports.pupils.rules.rows import ParsedRow
from nipo.features.imports.rules.class_names import build_class_key
from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.values import ImportRowStatus
from nipo.rules.names import build_sort_key

_MIN_RESPELLING_SIMILARITY = 0.8


class ExistingPupil(NamedTuple):
    id: UUID
    class_name: str
    last_name: str
    first_name: str
    gender: str
    birth_date: date
    is_birth_date_approximate: bool
    parent_phone: str | None
    registration_number: str | None
    withdrawn: bool


@dataclass(frozen=True)
class RowMatch:
    status: ImportRowStatus
    pupil: ExistingPupil | None = None
    # The stored value of each field that an update changes.
    previous_values: dict[ImportField, str] = field(default_factory=dict)
    is_number_taken: bool = False


class _Identity(NamedTuple):
    name_key: str
    birth_date: date | None


class PupilMatcher:
    """Gives each row of one file its status. Rows must be matched in file order."""

    def __init__(self, pupils: Iterable[ExistingPupil]) -> None:
        self._pupils_by_number: dict[str, ExistingPupil] = {}
        self._pupils_by_identity: dict[_Identity, list[ExistingPupil]] = defaultdict(list)
        for pupil in pupils:
            self._pupils_by_identity[_build_identity(pupil)].append(pupil)
            if pupil.registration_number:
                self._pupils_by_number[_build_number_key(pupil.registration_number)] = pupil
        self._row_identities: set[_Identity] = set()
        self._row_identities_by_number: dict[str, _Identity] = {}
        self._newly_numbered_ids: set[UUID] = set()

    def match_row(self, row: ParsedRow) -> RowMatch:
        if row.errors:
            return RowMatch(ImportRowStatus.INVALID)
        identity = _build_identity(row)
        if row.registration_number:
            match = self._match_number(row, identity, _build_number_key(row.registration_number))
        elif namesakes := self._pupils_by_identity.get(identity):
            match = RowMatch(ImportRowStatus.DUPLICATE, namesakes[0])
        elif identity in self._row_identities:
            match = RowMatch(ImportRowStatus.DUPLICATE)
        else:
            match = RowMatch(ImportRowStatus.VALID)
        if not match.is_number_taken:
            self._row_identities.add(identity)
        return match

    def _match_number(self, row: ParsedRow, identity: _Identity, number_key: str) -> RowMatch:
        if earlier_identity := self._row_identities_by_number.get(number_key):
            if earlier_identity == identity:
                return RowMatch(ImportRowStatus.DUPLICATE)
            return RowMatch(ImportRowStatus.INVALID, is_number_taken=True)

        pupil = self._pupils_by_number.get(number_key) or self._claim_unnumbered_pupil(identity)
        if pupil and not _can_be_same_pupil(identity, _build_identity(pupil)):
            return RowMatch(ImportRowStatus.INVALID, pupil, is_number_taken=True)
        self._row_identities_by_number[number_key] = identity
        if pupil is None:
            return RowMatch(ImportRowStatus.VALID)
        previous_values = _find_changes(row, pupil)
        status = ImportRowStatus.UPDATE if previous_values else ImportRowStatus.DUPLICATE
        return RowMatch(status, pupil, previous_values)

    def _claim_unnumbered_pupil(self, identity: _Identity) -> ExistingPupil | None:
        for pupil in self._pupils_by_identity.get(identity, []):
            if pupil.registration_number is None and pupil.id not in self._newly_numbered_ids:
                self._newly_numbered_ids.add(pupil.id)
                return pupil
        return None


def _build_identity(pupil: ParsedRow | ExistingPupil) -> _Identity:
    """The words are sorted, since two files can split one full name differently."""
    words = build_sort_key(pupil.last_name, pupil.first_name).split()
    return _Identity(" ".join(sorted(words)), pupil.birth_date)


def _build_number_key(number: str) -> str:
    """A spreadsheet drops the leading zeros of a number."""
    return number.lstrip("0")


def _can_be_same_pupil(identity: _Identity, other: _Identity) -> bool:
    """A mistyped or reused number must not give one pupil's history to another."""
    shares_word = not set(identity.name_key.split()).isdisjoint(other.name_key.split())
    if shares_word and identity.birth_date == other.birth_date:
        return True
    similarity = SequenceMatcher(a=identity.name_key, b=other.name_key).ratio()
    return similarity >= _MIN_RESPELLING_SIMILARITY


def _find_changes(row: ParsedRow, pupil: ExistingPupil) -> dict[ImportField, str]:
    """A file removes no information: neither a phone, nor the day and month of a birth date."""
    if row.is_birth_date_approximate and row.birth_date:
        has_other_birth_date = row.birth_date.year != pupil.birth_date.year
    else:
        has_other_birth_date = row.birth_date != pupil.birth_date
    has_other_class = build_class_key(row.class_name) != build_class_key(pupil.class_name)
    changes = {
        ImportField.CLASS_NAME: has_other_class and not pupil.withdrawn,
        ImportField.LAST_NAME: row.last_name.casefold() != pupil.last_name.casefold(),
        ImportField.FIRST_NAME: row.first_name.casefold() != pupil.first_name.casefold(),
        ImportField.GENDER: row.gender != pupil.gender,
        ImportField.BIRTH_DATE: has_other_birth_date,
        ImportField.PARENT_PHONE: row.parent_phone not in (None, pupil.parent_phone),
        ImportField.REGISTRATION_NUMBER: pupil.registration_number is None,
    }
    values = pupil._asdict()
    if pupil.is_birth_date_approximate:
        values[ImportField.BIRTH_DATE] = pupil.birth_date.year
    return {name: str(values[name] or "") for name, is_changed in changes.items() if is_changed}
