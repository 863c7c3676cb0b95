"""Imports a pupil list. Reading is separate from saving, so that it holds no write lock."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import insert, select

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller, reload_memberships
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.features.imports.rules.tables import PupilList, extract_pupil_table, parse_pupil_table
from nipo.features.imports.schemas import (
    ImportRowResponse,
    ImportRowStatus,
    PupilImportCreate,
    PupilImportResponse,
)
from nipo.features.pupils.enrollments.services import get_default_start_date
from nipo.integrations.clock import get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.integrations.spreadsheets import read_sheets
from nipo.models import ClassGroup, Enrollment, Pupil
from nipo.rules.names import build_sort_key


def read_pupil_list(caller: Caller, payload: PupilImportCreate) -> PupilList:
    reload_memberships(caller)
    class_group = get_entity(ClassGroup, payload.class_id)
    school = caller.require_member(class_group.school_id, Permission.MANAGE_PUPILS).school
    table = extract_pupil_table(read_sheets(payload.file.read()))
    return parse_pupil_table(table, school.country, get_today(school.timezone), payload.date_order)


def preview_import(class_id: UUID, pupil_list: PupilList) -> PupilImportResponse:
    school_id = get_entity(ClassGroup, class_id).school_id
    school_pupils = db.session.execute(
        select(Pupil.sort_key, Pupil.birth_date).where(Pupil.school_id == school_id)
    )
    known_identities: set[tuple[str, date | None]] = {
        (sort_key, birth_date) for sort_key, birth_date in school_pupils
    }

    rows = []
    for row in pupil_list.rows:
        identity = (build_sort_key(row.last_name, row.first_name), row.birth_date)
        if row.errors:
            status = ImportRowStatus.INVALID
        elif identity in known_identities:
            status = ImportRowStatus.DUPLICATE
        else:
            status = ImportRowStatus.VALID
            known_identities.add(identity)
        rows.append(ImportRowResponse(**vars(row), status=status))

    return PupilImportResponse(
        created_count=0,
        sheet_name=pupil_list.sheet_name,
        has_phone_column=pupil_list.has_phone_column,
        date_order=pupil_list.date_order,
        is_date_order_ambiguous=pupil_list.is_date_order_ambiguous,
        rows=rows,
    )


def save_import(caller: Caller, class_id: UUID, pupil_list: PupilList) -> PupilImportResponse:
    class_group, admin = load_for_write(caller, ClassGroup, class_id, Permission.MANAGE_PUPILS)
    class_group.require_active()
    response = preview_import(class_id, pupil_list)
    valid_rows = [row for row in response.rows if row.status is ImportRowStatus.VALID]
    if valid_rows:
        start_date = get_default_start_date(class_group, get_today(admin.school.timezone))
        _insert_pupils(class_group, valid_rows, start_date)
        publish_change(class_group.school_id, Topic.PUPILS)
    response.created_count = len(valid_rows)
    return response


def _insert_pupils(
    class_group: ClassGroup, rows: Sequence[ImportRowResponse], start_date: date | None
) -> None:
    class_key = {"school_id": class_group.school_id, "class_id": class_group.id}
    pupils = [
        {
            **class_key,
            "id": uuid4(),
            "last_name": row.last_name,
            "first_name": row.first_name,
            "sort_key": build_sort_key(row.last_name, row.first_name),
            "gender": row.gender,
            "birth_date": row.birth_date,
            "parent_phone": row.parent_phone,
        }
        for row in rows
    ]
    # Without render_nulls, each pupil with no phone would start a new batch.
    db.session.execute(insert(Pupil).execution_options(render_nulls=True), pupils)
    db.session.execute(
        insert(Enrollment),
        [{**class_key, "pupil_id": pupil["id"], "start_date": start_date} for pupil in pupils],
    )
