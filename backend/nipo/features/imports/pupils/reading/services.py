"""Reads a pupil list, and decides what its dates, names, genders and sheet names mean."""

from dataclasses import dataclass
from functools import partial
from uuid import UUID

from nipo.access.caller import Caller, reload_memberships
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.errors import InvalidInputError
from nipo.features.imports.pupils.rules.dates import detect_date_order
from nipo.features.imports.pupils.rules.full_names import propose_name_order, split_marked_name
from nipo.features.imports.pupils.rules.genders import detect_letter_g_gender, is_letter_g
from nipo.features.imports.pupils.rules.layout import PUPIL_LAYOUT, filter_class_sheets
from nipo.features.imports.pupils.rules.rows import ParsedRow, ParsingContext, parse_row
from nipo.features.imports.pupils.schemas import PupilImportCreate
from nipo.features.imports.queries import fetch_classes_by_key
from nipo.features.imports.rules.class_names import build_class_key
from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.schemas import ImportTableResponse
from nipo.features.imports.services import ImportedFile, read_file, report_missing_class
from nipo.integrations.clock import get_today
from nipo.integrations.roll_priority import interleave_with_rolls
from nipo.models import ClassGroup, School


@dataclass(frozen=True)
class PupilList:
    school_id: UUID
    class_id: UUID | None
    table: ImportTableResponse
    context: ParsingContext
    is_date_order_ambiguous: bool
    uses_name_order: bool
    has_letter_g: bool
    rows: list[ParsedRow]


def read_pupil_list(caller: Caller, payload: PupilImportCreate) -> PupilList:
    school, class_group = _load_target(caller, payload)
    if class_group:
        file = read_file(payload, PUPIL_LAYOUT, partial(filter_class_sheets, class_group.name))
    else:
        file = read_file(payload, PUPIL_LAYOUT)

    genders = {row.texts[ImportField.GENDER] for row in file.rows}
    # A corrected "F" must not change what "G" means in the other rows.
    file_genders = {row.original_texts[ImportField.GENDER] for row in file.rows}
    full_names = filter(None, (row.texts[ImportField.FULL_NAME] for row in file.rows))
    detected = detect_date_order(row.texts[ImportField.BIRTH_DATE] for row in file.rows)
    name_header = " ".join(file.table.columns.get(ImportField.FULL_NAME, []))
    context = ParsingContext(
        country=school.country,
        today=get_today(school.timezone),
        date_order=payload.date_order or detected.date_order,
        name_order=payload.name_order or propose_name_order(name_header),
        letter_g_gender=payload.letter_g_gender or detect_letter_g_gender(file_genders),
        target_class_name=class_group.name if class_group else None,
        uses_sheet_names=_uses_sheet_names(file, class_group),
    )
    rows = [parse_row(row, context) for row in interleave_with_rolls(file.rows)]
    if rows and not any(row.class_name for row in rows):
        file, rows = report_missing_class(payload, file), []
    return PupilList(
        school_id=school.id,
        class_id=payload.class_id,
        table=file.table,
        context=context,
        is_date_order_ambiguous=detected.is_ambiguous,
        uses_name_order=not all(map(split_marked_name, full_names)),
        has_letter_g=any(map(is_letter_g, genders)),
        rows=rows,
    )


def _load_target(caller: Caller, payload: PupilImportCreate) -> tuple[School, ClassGroup | None]:
    reload_memberships(caller)
    school_id, class_group = payload.school_id, None
    if payload.class_id:
        class_group = get_entity(ClassGroup, payload.class_id, school_id=school_id)
        school_id = class_group.school_id
    if school_id is None:
        message = "class_id or school_id is required"
        raise InvalidInputError("validation_failed", message, field="class_id")
    return caller.require_member(school_id, Permission.MANAGE_PUPILS).school, class_group


def _uses_sheet_names(file: ImportedFile, class_group: ClassGroup | None) -> bool:
    """The only list of a class's own file can have any name but that of another class."""
    if class_group is None:
        return True
    class_keys = fetch_classes_by_key(class_group.school_id)
    sheet_class_names = {row.sheet_class_name for row in file.rows}
    names_class = any(build_class_key(name) in class_keys for name in sheet_class_names)
    return names_class or file.has_excluded_sheet
