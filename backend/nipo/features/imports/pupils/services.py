"""Saves a pupil list, with the classes that it names."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import insert

from nipo.access.authorization import authorize_write
from nipo.access.caller import Caller
from nipo.access.entities import get_entities, get_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.imports.pupils.preview.services import (
    SchoolState,
    fetch_school_state,
    fetch_target_classes,
    preview_import,
)
from nipo.features.imports.pupils.queries import count_imported_pupils
from nipo.features.imports.pupils.reading.services import PupilList
from nipo.features.imports.pupils.schemas import (
    ImportRowResponse,
    PupilImportCreate,
    PupilImportResponse,
)
from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.values import ImportRowStatus
from nipo.features.imports.services import create_classes
from nipo.features.pupils.changes.services import (
    change_classes,
    change_genders,
    change_parent_phones,
)
from nipo.features.pupils.enrollments.services import get_default_start_date
from nipo.integrations.clock import get_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import ClassGroup, Enrollment, Pupil, School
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


@dataclass(frozen=True)
class ImportPlan:
    school_state: SchoolState
    response: PupilImportResponse
    # The class name and the column values of each new pupil.
    new_pupils: list[tuple[str, dict[str, object]]]


def plan_import(pupil_list: PupilList) -> ImportPlan:
    state = fetch_school_state(pupil_list)
    response = preview_import(pupil_list, state)
    new_rows = (row for row in response.rows if row.status is ImportRowStatus.VALID)
    new_pupils = [(row.class_name, _build_pupil_values(row)) for row in new_rows]
    return ImportPlan(state, response, new_pupils)


def _build_pupil_values(row: ImportRowResponse) -> dict[str, object]:
    sort_key = build_sort_key(row.last_name, row.first_name)
    return {**row.model_dump(include=_PUPIL_FIELDS), "id": uuid4(), "sort_key": sort_key}


def save_import(
    caller: Caller, payload: PupilImportCreate, pupil_list: PupilList, plan: ImportPlan
) -> PupilImportResponse:
    """plan predates the write lock, so it is built again if the school has changed since."""
    school = authorize_write(caller, pupil_list.school_id, Permission.MANAGE_PUPILS).school
    if pupil_list.class_id:
        get_entity(ClassGroup, pupil_list.class_id).require_active()
    if fetch_school_state(pupil_list) != plan.school_state:
        plan = plan_import(pupil_list)
    response = plan.response
    import_id = payload.id or uuid4()
    updates = {
        row.existing_pupil.id: row
        for row in response.rows
        if row.existing_pupil and row.status is ImportRowStatus.UPDATE and not payload.skip_updates
    }

    used_class_names = {name for name, _ in plan.new_pupils}
    used_class_names.update(row.class_name for row in updates.values())
    class_names = [name for name in response.new_class_names if name in used_class_names]
    for class_group in create_classes(caller, school, class_names, payload.class_year):
        class_group.import_id = import_id
    classes_by_name = {item.name: item for item in fetch_target_classes(pupil_list).values()}
    if updates:
        _update_pupils(school, updates, classes_by_name)
    if plan.new_pupils:
        _insert_pupils(school, plan, classes_by_name, import_id)
    if plan.new_pupils or updates:
        publish_change(school.id, Topic.PUPILS, pupil_ids=list(updates))

    response.import_id = import_id
    response.created_count = count_imported_pupils(school.id, import_id)
    response.updated_count = len(updates)
    return response


def _update_pupils(
    school: School,
    rows_by_pupil_id: Mapping[UUID, ImportRowResponse],
    classes_by_name: Mapping[str, ClassGroup],
) -> None:
    """Apply the fields in each row's previous_values, which the preview has validated."""
    phones, genders, class_ids = {}, {}, {}
    for pupil in get_entities(Pupil, rows_by_pupil_id, school_id=school.id):
        row = rows_by_pupil_id[pupil.id]
        _update_identity(pupil, row)
        if ImportField.PARENT_PHONE in row.previous_values:
            phones[pupil] = row.parent_phone
        if ImportField.GENDER in row.previous_values and row.gender:
            genders[pupil] = row.gender
        if ImportField.CLASS_NAME in row.previous_values:
            class_ids[pupil] = classes_by_name[row.class_name].id
    change_parent_phones(school.id, phones)
    change_genders(school.id, genders)
    change_classes(school, class_ids, get_today(school.timezone))


def _update_identity(pupil: Pupil, row: ImportRowResponse) -> None:
    if ImportField.LAST_NAME in row.previous_values:
        pupil.last_name = row.last_name
    if ImportField.FIRST_NAME in row.previous_values:
        pupil.first_name = row.first_name
    pupil.sort_key = build_sort_key(pupil.last_name, pupil.first_name)
    if ImportField.BIRTH_DATE in row.previous_values and row.birth_date:
        pupil.birth_date = row.birth_date
        pupil.is_birth_date_approximate = row.is_birth_date_approximate
    if ImportField.REGISTRATION_NUMBER in row.previous_values:
        pupil.registration_number = row.registration_number


# On SQLite, the policy check for each row takes longer than its insert.
@bypass_row_policies()
def _insert_pupils(
    school: School, plan: ImportPlan, classes_by_name: Mapping[str, ClassGroup], import_id: UUID
) -> None:
    now, today = get_now(), get_today(school.timezone)
    start_dates = {
        name: get_default_start_date(classes_by_name[name], today)
        for name in {name for name, _ in plan.new_pupils}
    }
    pupils, enrollments = [], []
    for class_name, values in plan.new_pupils:
        class_key = {"school_id": school.id, "class_id": classes_by_name[class_name].id}
        pupils.append({**class_key, **values, "import_id": import_id, "imported_at": now})
        enrollments.append(
            {**class_key, "pupil_id": values["id"], "start_date": start_dates[class_name]}
        )
    # Session.execute would start a new batch at each row that has another set of nulls.
    db.session.connection().execute(insert(Pupil), pupils)
    db.session.connection().execute(insert(Enrollment), enrollments)
