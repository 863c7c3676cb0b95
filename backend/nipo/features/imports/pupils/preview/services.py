"""Describes what saving a pupil list would change."""

from dataclasses import dataclass

from nipo.access.entities import get_entity
from nipo.features.imports.pupils.queries import list_existing_pupils
from nipo.features.imports.pupils.reading.services import PupilList
from nipo.features.imports.pupils.rules.matching import ExistingPupil, PupilMatcher, RowMatch
from nipo.features.imports.pupils.rules.rows import ParsedRow
from nipo.features.imports.pupils.schemas import (
    ExistingPupilResponse,
    ImportRowResponse,
    PupilImportResponse,
)
from nipo.features.imports.queries import fetch_classes_by_key
from nipo.features.imports.rules.class_names import build_class_key
from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.values import ImportErrorCode, ImportRowStatus
from nipo.models import ClassGroup


@dataclass(frozen=True)
class SchoolState:
    """Everything that a preview reads from the database."""

    pupils: list[ExistingPupil]
    class_names_by_key: dict[str, str]


def fetch_school_state(pupil_list: PupilList) -> SchoolState:
    class_names = {key: item.name for key, item in fetch_target_classes(pupil_list).items()}
    return SchoolState(list_existing_pupils(pupil_list.school_id), class_names)


def preview_import(pupil_list: PupilList, state: SchoolState) -> PupilImportResponse:
    matcher = PupilMatcher(state.pupils)
    rows = [_build_row_response(row, matcher.match_row(row)) for row in pupil_list.rows]

    new_class_names: dict[str, str] = {}
    for row in rows:
        class_key = build_class_key(row.class_name)
        if class_key in state.class_names_by_key:
            row.class_name = state.class_names_by_key[class_key]
        elif row.status is ImportRowStatus.VALID or ImportField.CLASS_NAME in row.previous_values:
            row.class_name = new_class_names.setdefault(class_key, row.class_name)

    table, context = pupil_list.table, pupil_list.context
    return PupilImportResponse(
        created_count=0,
        updated_count=0,
        import_id=None,
        table=table,
        sheet_name=next(iter(table.sheet_names), None),
        has_phone_column=ImportField.PARENT_PHONE in table.columns,
        date_order=context.date_order,
        is_date_order_ambiguous=pupil_list.is_date_order_ambiguous,
        name_order=context.name_order if pupil_list.uses_name_order else None,
        has_letter_g=pupil_list.has_letter_g,
        letter_g_gender=context.letter_g_gender,
        new_class_names=list(new_class_names.values()),
        rows=rows,
    )


def fetch_target_classes(pupil_list: PupilList) -> dict[str, ClassGroup]:
    if pupil_list.class_id is None:
        return fetch_classes_by_key(pupil_list.school_id)
    class_group = get_entity(ClassGroup, pupil_list.class_id)
    return {build_class_key(class_group.name): class_group}


def _build_row_response(row: ParsedRow, match: RowMatch) -> ImportRowResponse:
    response = ImportRowResponse(
        **vars(row),
        status=match.status,
        existing_pupil=ExistingPupilResponse.model_validate(match.pupil) if match.pupil else None,
        previous_values=match.previous_values,
    )
    if match.is_number_taken:
        response.errors[ImportField.REGISTRATION_NUMBER] = ImportErrorCode.NUMBER_TAKEN
        response.invalid_values[ImportField.REGISTRATION_NUMBER] = row.registration_number or ""
    return response
