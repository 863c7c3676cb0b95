"""Previews and saves a pupil list."""

from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from sqlalchemy import insert

from nipo.access.authorization import authorize_write
from nipo.access.caller import Caller
from nipo.access.entities import get_entities, get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.features.imports.pupils.queries import count_imported_pupils, list_existing_pupils
from nipo.features.imports.pupils.reading.services import PupilList
from nipo.features.imports.pupils.rules.matching import PupilMatcher, RowMatch
from nipo.features.imports.pupils.rules.rows import ParsedRow
from nipo.features.imports.pupils.schemas import (
    ExistingPupilResponse,
    ImportRowResponse,
    PupilImportCreate,
    PupilImportResponse,
)
from nipo.features.imports.queries import fetch_classes_by_key
from nipo.features.imports.rules.class_names import build_class_key
from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.values import ImportErrorCode, ImportRowStatus
from nipo.features.imports.services import create_classes
from nipo.features.pupils.enrollments.services import get_default_start_date
from nipo.features.pupils.schemas import PupilUpdate
from nipo.features.pupils.services import apply_pupil_changes
from nipo.integrations.clock import get_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import ClassGroup, Enrollment, Member, Pupil, School
from nipo.rules.names import build_sort_key

_PUPIL_FIELDS = {
    "last_name",
    "first_name",
    "gender",
    "birth_date",
    "is_birth_date_approximate",
    "parent_phone",
    "registration_number",
}


def preview_import(pupil_list: PupilList) -> PupilImportResponse:
    matcher = PupilMatcher(list_existing_pupils(pupil_list.school_id))
    rows = [_build_row_response(row, matcher.match_row(row)) for row in pupil_list.rows]

    classes = _fetch_target_classes(pupil_list)
    new_class_names: dict[str, str] = {}
    for row in rows:
        class_key = build_class_key(row.class_name)
        if class_key in classes:
            row.class_name = classes[class_key].name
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


def save_import(
    caller: Caller, payload: PupilImportCreate, pupil_list: PupilList
) -> PupilImportResponse:
    admin = authorize_write(caller, pupil_list.school_id, Permission.MANAGE_PUPILS)
    school = admin.school
    if pupil_list.class_id:
        get_entity(ClassGroup, pupil_list.class_id).require_active()
    response = preview_import(pupil_list)
    import_id = payload.id or uuid4()
    new_rows = [row for row in response.rows if row.status is ImportRowStatus.VALID]
    updates = {
        row.existing_pupil.id: row
        for row in response.rows
        if row.existing_pupil and row.status is ImportRowStatus.UPDATE and not payload.skip_updates
    }

    used_class_names = {row.class_name for row in (*new_rows, *updates.values())}
    class_names = [name for name in response.new_class_names if name in used_class_names]
    for class_group in create_classes(caller, school, class_names, payload.class_year):
        class_group.import_id = import_id
    classes_by_name = {item.name: item for item in _fetch_target_classes(pupil_list).values()}
    for pupil in get_entities(Pupil, updates, school_id=school.id):
        _update_pupil(admin, pupil, updates[pupil.id], classes_by_name)
    if new_rows:
        _insert_pupils(school, new_rows, classes_by_name, import_id)
    if new_rows or updates:
        publish_change(school.id, Topic.PUPILS, pupil_ids=list(updates))

    response.import_id = import_id
    response.created_count = count_imported_pupils(school.id, import_id)
    response.updated_count = len(updates)
    return response


def _fetch_target_classes(pupil_list: PupilList) -> dict[str, ClassGroup]:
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


def _update_pupil(
    admin: Member, pupil: Pupil, row: ImportRowResponse, classes_by_name: Mapping[str, ClassGroup]
) -> None:
    changes = row.model_dump(include=_PUPIL_FIELDS.intersection(map(str, row.previous_values)))
    if ImportField.BIRTH_DATE in row.previous_values:
        changes["is_birth_date_approximate"] = row.is_birth_date_approximate
    if ImportField.CLASS_NAME in row.previous_values:
        changes["class_id"] = classes_by_name[row.class_name].id
    apply_pupil_changes(admin, pupil, PupilUpdate.model_validate(changes))


def _insert_pupils(
    school: School,
    rows: Sequence[ImportRowResponse],
    classes_by_name: Mapping[str, ClassGroup],
    import_id: UUID,
) -> None:
    now, today = get_now(), get_today(school.timezone)
    start_dates = {
        name: get_default_start_date(classes_by_name[name], today)
        for name in {row.class_name for row in rows}
    }
    pupils, enrollments = [], []
    for row in rows:
        pupil_id = uuid4()
        class_key = {"school_id": school.id, "class_id": classes_by_name[row.class_name].id}
        pupils.append(
            {
                **class_key,
                **row.model_dump(include=_PUPIL_FIELDS),
                "id": pupil_id,
                "sort_key": build_sort_key(row.last_name, row.first_name),
                "import_id": import_id,
                "imported_at": now,
            }
        )
        enrollments.append(
            {**class_key, "pupil_id": pupil_id, "start_date": start_dates[row.class_name]}
        )
    # Without render_nulls, each row with another set of nulls would start a new batch.
    db.session.execute(insert(Pupil).execution_options(render_nulls=True), pupils)
    db.session.execute(insert(Enrollment).execution_options(render_nulls=True), enrollments)
